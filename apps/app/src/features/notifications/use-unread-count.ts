import { notificationsApi } from "@game-meat/contract/notifications";
import { useRead } from "../../api/reads";

export const useUnreadCount = () => useRead(notificationsApi.unread, {}).data?.count;
