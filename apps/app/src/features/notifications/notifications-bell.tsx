import Bell from "lucide-react-native/icons/bell";
import { View } from "react-native";
import { defineText, useText } from "../../i18n/language";
import { goTo } from "../../navigation/use-navigate";
import { CountBadge } from "../../ui/badge";
import { Button } from "../../ui/button";
import { useUnreadCount } from "./use-unread-count";

const text = defineText({
  en: { label: (unread: number) => `Notifications, ${unread} unread` },
  ja: { label: (unread) => `お知らせ、未読${unread}件` },
});

export function NotificationsBell() {
  const unread = useUnreadCount();
  return (
    <View>
      <Button
        kind="quiet"
        iconOnly
        icon={Bell}
        label={useText(text).label(unread ?? 0)}
        onPress={() => goTo("Notifications")}
      />
      <View aria-hidden style={{ position: "absolute", top: -2, left: 24, pointerEvents: "none" }}>
        <CountBadge count={unread} />
      </View>
    </View>
  );
}
