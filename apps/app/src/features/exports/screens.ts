import { sheetRoutes } from "@game-meat/contract/exports";
import Download from "lucide-react-native/icons/download";
import { screen } from "../../navigation/declare";

export const exportScreens = {
  Exports: screen({
    path: "exports",
    query: ["from", "to"],
    roles: sheetRoutes.purchases.csv.roles,
    title: { en: "Exports and reports", ja: "出力・報告" },
    load: () => import("./exports-screen"),
    menu: { icon: Download, section: "money", order: 56 },
  }),
};
