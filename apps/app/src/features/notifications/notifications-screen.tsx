import { type Notification, notificationsApi } from "@game-meat/contract/notifications";
import { speciesName } from "@game-meat/domain/animals";
import { formatDay, formatInstant, japanDay } from "@game-meat/domain/calendar";
import Bell from "lucide-react-native/icons/bell";
import BellDot from "lucide-react-native/icons/bell-dot";
import { call } from "../../api/client";
import { usePages } from "../../api/reads";
import { perform } from "../../forms/perform";
import { defineText, useLanguage, useText } from "../../i18n/language";
import { goTo } from "../../navigation/use-navigate";
import { Badge } from "../../ui/badge";
import { Button } from "../../ui/button";
import { PagedList } from "../../ui/paged-list";
import { ListRow } from "../../ui/rows";
import { Screen } from "../../ui/screen";
import { Empty } from "../../ui/states";
import { Text } from "../../ui/text";
import { noticeText } from "./notice-text";
import { useUnreadCount } from "./use-unread-count";

const text = defineText({
  en: {
    none: "No notifications yet",
    hint: "You are told here when an animal is received or its price changes.",
    unread: "New",
    readAll: "Mark all read",
    animal: (species: string, day: string) => `${species} captured ${day}`,
  },
  ja: {
    none: "お知らせはまだありません",
    hint: "受入の完了や買取金額の変更を、ここでお知らせします。",
    unread: "未読",
    readAll: "すべて既読にする",
    animal: (species, day) => `${day}に捕獲した${species}`,
  },
});

function open({ id, read, captureId, facts }: Notification) {
  // With no signal it simply stays unread.
  if (!read) call(notificationsApi.markRead, { body: { ids: [id] } }).catch(() => {});
  if (facts.documentId) goTo("Document", { id: facts.documentId });
  else if (captureId) goTo("Capture", { id: captureId });
}

export default function NotificationsScreen() {
  const t = useText(text);
  const notices = useText(noticeText);
  const language = useLanguage();
  const readAll = (
    <Button
      kind="quiet"
      label={t.readAll}
      needsNetwork
      onPress={() => perform(notificationsApi.markRead, { body: {} })}
    />
  );
  return (
    <Screen scroll={false} actions={useUnreadCount() ? readAll : null}>
      <PagedList
        pages={usePages(notificationsApi.list, {})}
        empty={<Empty icon={Bell} title={t.none} hint={t.hint} />}
        renderItem={(notification) => {
          const { kind, facts, capture, read, createdAt } = notification;
          return (
            <ListRow
              title={notices[kind](facts)}
              subtitle={
                capture
                  ? t.animal(speciesName(capture, language), formatDay(japanDay(capture.capturedAt), language))
                  : facts.documentNumber
              }
              trailing={!read && <Badge tone="danger" icon={BellDot} label={t.unread} />}
              onPress={() => open(notification)}
            >
              <Text variant="small" muted>
                {formatInstant(createdAt, language)}
              </Text>
            </ListRow>
          );
        }}
      />
    </Screen>
  );
}
