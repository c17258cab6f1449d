import { changeLogApi } from "@game-meat/contract/change-log";
import History from "lucide-react-native/icons/history";
import { screen } from "../../navigation/declare";

export const changeLogScreens = {
  ChangeLog: screen({
    path: "change-log",
    query: ["recordId", "userId", "from", "to"],
    roles: changeLogApi.list.roles,
    title: { en: "Change log", ja: "変更履歴" },
    load: () => import("./change-log-screen"),
    menu: { icon: History, section: "setup", order: 85 },
  }),
};
