import type { LotSummary } from "@game-meat/contract/lots";
import { addDays, formatDay, japanDay } from "@game-meat/domain/calendar";
import { EXPIRES_SOON_DAYS } from "@game-meat/domain/lots";
import { formatKg } from "@game-meat/domain/units";
import Ban from "lucide-react-native/icons/ban";
import Clock from "lucide-react-native/icons/clock";
import { useLanguage, useText } from "../../i18n/language";
import { goTo } from "../../navigation/use-navigate";
import { Badge } from "../../ui/badge";
import { ListRow } from "../../ui/rows";
import { Text } from "../../ui/text";
import { lotText } from "./text";

export function LotBadge({ lot: { stopped, expiresOn, onHandGrams } }: { lot: LotSummary }) {
  const t = useText(lotText);
  const today = japanDay(Date.now());
  if (stopped) return <Badge tone="danger" icon={Ban} label={t.stopped} />;
  if (!expiresOn || onHandGrams === 0 || expiresOn > addDays(today, EXPIRES_SOON_DAYS)) return null;
  return expiresOn < today ? (
    <Badge tone="danger" icon={Clock} label={t.expired} />
  ) : (
    <Badge tone="warning" icon={Clock} label={t.soon} />
  );
}

export function LotRow({
  lot,
  selected,
  onPress = () => goTo("Lot", { id: lot.id }),
}: {
  lot: LotSummary;
  selected?: boolean;
  onPress?(): void;
}) {
  const t = useText(lotText);
  const language = useLanguage();
  return (
    <ListRow
      title={lot.productName}
      subtitle={`${lot.number} · ${formatKg(lot.grams)}\n${t.producedOn} ${formatDay(lot.producedOn, language)}`}
      selected={selected}
      onPress={onPress}
      trailing={
        <>
          <LotBadge lot={lot} />
          <Text figure>{t.left(formatKg(lot.onHandGrams))}</Text>
        </>
      }
    >
      {lot.expiresOn ? (
        <Text variant="small" muted>{`${t.expiresOn} ${formatDay(lot.expiresOn, language)}`}</Text>
      ) : null}
    </ListRow>
  );
}
