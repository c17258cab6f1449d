import { capturesApi } from "@game-meat/contract/captures";
import { historyApi } from "@game-meat/contract/history";
import { organizationApi } from "@game-meat/contract/organization";
import { formatMonth, japanMonth } from "@game-meat/domain/calendar";
import { formatKg, formatYen } from "@game-meat/domain/units";
import PawPrint from "lucide-react-native/icons/paw-print";
import Plus from "lucide-react-native/icons/plus";
import QrCode from "lucide-react-native/icons/qr-code";
import { useRead } from "../../api/reads";
import { useUser } from "../../api/session";
import { commonText } from "../../i18n/common-text";
import { defineText, useLanguage, useText } from "../../i18n/language";
import { goTo, openFromMenu } from "../../navigation/use-navigate";
import { Button } from "../../ui/button";
import { Headline } from "../../ui/headline";
import { Section } from "../../ui/layout";
import { Screen } from "../../ui/screen";
import { Empty, Loaded } from "../../ui/states";
import { NotificationsBell } from "../notifications/notifications-bell";
import { CaptureRow } from "./capture-row";
import { captureText } from "./text";
import { UnsentDrafts } from "./unsent-drafts";
import { useUndelivered } from "./use-capture";

const text = defineText({
  en: {
    thisMonth: (month: string) => `This month's total (${month})`,
    deliveries: (count: number, kg: string) => `${count} delivered · ${kg} purchased · with tax`,
    recent: "Recent captures",
    firstHint: "Record an animal to get its QR code for delivery.",
    showCodes: (count: number) => `Show QR codes for delivery (${count})`,
  },
  ja: {
    thisMonth: (month) => `今月の買取額（${month}）`,
    deliveries: (count, kg) => `搬入 ${count}頭 · 買取重量 ${kg} · 税込`,
    recent: "最近の捕獲",
    firstHint: "捕獲を登録すると、搬入用のQRコードができます。",
    showCodes: (count) => `搬入用のQRコードを表示（${count}頭）`,
  },
});

export default function HunterHome() {
  const t = { ...useText(commonText), ...useText(captureText), ...useText(text) };
  const language = useLanguage();
  const user = useUser();
  const recent = useRead(capturesApi.list, { query: { limit: 8 } });
  const undelivered = useUndelivered().data ?? [];
  const months = useRead(historyApi.get, { query: { by: "month" } }).data?.items;
  // Read here so that the form opens at once, and offers the usual places with no signal.
  useRead(capturesApi.habits, { params: { id: user.id } });
  useRead(organizationApi.get, {});

  const month = japanMonth(Date.now());
  const { count = 0, purchasedGrams = 0, totalYen = 0 } = months?.find(({ period }) => period === month) ?? {};
  return (
    <Screen
      title={user.displayName}
      actions={<NotificationsBell />}
      footer={<Button icon={Plus} label={t.newCapture} onPress={() => goTo("NewCapture")} />}
    >
      <Headline
        label={t.thisMonth(formatMonth(month, language))}
        figure={months ? formatYen(totalYen) : "—"}
        note={months ? t.deliveries(count, formatKg(purchasedGrams)) : " "}
      />
      <UnsentDrafts />
      {undelivered.length > 0 && (
        <Button kind="outlined" icon={QrCode} label={t.showCodes(undelivered.length)} onPress={() => goTo("QrSheet")} />
      )}
      <Section
        title={t.recent}
        aside={
          recent.data?.nextCursor ? (
            <Button kind="quiet" label={t.seeAll} onPress={() => openFromMenu("Captures")} />
          ) : null
        }
      >
        <Loaded read={recent}>
          {({ items }) =>
            items.length === 0 ? (
              <Empty icon={PawPrint} title={t.noCaptures} hint={t.firstHint} />
            ) : (
              items.map((capture) => <CaptureRow key={capture.id} capture={capture} />)
            )
          }
        </Loaded>
      </Section>
    </Screen>
  );
}
