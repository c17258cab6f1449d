import { EVERYONE } from "@game-meat/domain/roles";
import House from "lucide-react-native/icons/house";
import { screen } from "../../navigation/declare";

export const homeScreens = {
  Home: screen({
    path: "",
    roles: EVERYONE,
    title: { en: "Home", ja: "ホーム" },
    load: () => import("./home-screen"),
    menu: { icon: House, section: "work", order: 0, tabFor: EVERYONE },
  }),
  More: screen({
    path: "more",
    roles: EVERYONE,
    title: { en: "More", ja: "メニュー" },
    load: () => import("./more-screen"),
  }),
};
