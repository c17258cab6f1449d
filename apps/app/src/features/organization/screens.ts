import { organizationApi } from "@game-meat/contract/organization";
import Building from "lucide-react-native/icons/building-2";
import { screen } from "../../navigation/declare";

export const organizationScreens = {
  Organization: screen({
    path: "organization",
    query: ["missing"],
    roles: organizationApi.update.roles,
    title: { en: "Organization", ja: "施設情報" },
    load: () => import("./organization-screen"),
    menu: { icon: Building, section: "setup", order: 80 },
  }),
};
