import type { Purchase } from "@game-meat/contract/capture-record";
import { formatKg, formatYen } from "@game-meat/domain/units";
import { defineText, useText } from "../../i18n/language";
import { Section } from "../../ui/layout";
import { FactRow } from "../../ui/rows";
import { Text } from "../../ui/text";
import { captureText } from "./text";

const text = defineText({ en: { title: "Price" }, ja: { title: "買取金額" } });

export function PriceBreakdown({ purchase }: { purchase: Purchase }) {
  const t = { ...useText(captureText), ...useText(text) };
  return (
    <Section title={t.title} aside={<Text strong>{`${t.rank} ${purchase.rankName}`}</Text>}>
      {purchase.parts.map(({ partTypeId, name, grams, yenPerKg, lineYen }) => (
        <FactRow
          key={partTypeId}
          label={name}
          note={`${formatKg(grams)} × ${formatYen(yenPerKg)}/kg`}
          value={formatYen(lineYen)}
        />
      ))}
      {purchase.adjustments.map(({ label, yen }) => (
        <FactRow key={`${label} ${yen}`} label={label} value={formatYen(yen)} />
      ))}
      <FactRow label={t.subtotal} value={formatYen(purchase.subtotalYen)} />
      <FactRow label={t.tax(purchase.taxPercent)} value={formatYen(purchase.taxYen)} />
      <FactRow total label={t.total} value={formatYen(purchase.totalYen)} />
    </Section>
  );
}
