import { historyApi } from "@game-meat/contract/history";
import { HUNTERS } from "@game-meat/domain/roles";
import ChartColumn from "lucide-react-native/icons/chart-column";
import { screen } from "../../navigation/declare";

export const historyScreens = {
  History: screen({
    path: "history",
    query: ["hunterId", "by"],
    roles: historyApi.get.roles,
    title: { en: "History", ja: "履歴" },
    load: () => import("./history-screen"),
    menu: { icon: ChartColumn, section: "work", order: 20, roles: HUNTERS, tabFor: HUNTERS },
  }),
};
