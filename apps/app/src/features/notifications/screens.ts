import { HUNTERS } from "@game-meat/domain/roles";
import Bell from "lucide-react-native/icons/bell";
import { screen } from "../../navigation/declare";
import { useUnreadCount } from "./use-unread-count";

export const notificationScreens = {
  Notifications: screen({
    path: "notifications",
    roles: HUNTERS,
    title: { en: "Notifications", ja: "お知らせ" },
    load: () => import("./notifications-screen"),
    menu: { icon: Bell, section: "work", order: 40, useCount: useUnreadCount },
  }),
};
