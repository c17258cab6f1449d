import { monthCloseApi } from "@game-meat/contract/month-close";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import { screen } from "../../navigation/declare";

export const monthCloseScreens = {
  MonthClose: screen({
    path: "month-close",
    query: ["month"],
    roles: monthCloseApi.get.roles,
    title: { en: "Month close", ja: "月締め" },
    load: () => import("./month-close-screen"),
    menu: { icon: CalendarCheck, section: "money", order: 52 },
  }),
};
