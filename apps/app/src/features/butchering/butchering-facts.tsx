import type { Capture } from "@game-meat/contract/capture-record";
import { costPerKg, formatPercent } from "@game-meat/domain/butchering";
import { formatKg, formatYen } from "@game-meat/domain/units";
import { useText } from "../../i18n/language";
import { Section } from "../../ui/layout";
import { Notice } from "../../ui/notice";
import { FactRow } from "../../ui/rows";
import { butcheringText } from "./text";

export function ButcheringFacts({ capture: { butchering, purchase } }: { capture: Capture }) {
  const t = useText(butcheringText);
  if (!butchering || !purchase) return null;
  const { parts, meatGrams, lossGrams, usedGrams, leftGrams, yieldPct } = butchering;
  return (
    <Section title={t.title}>
      {leftGrams < 0 && (
        <Notice tone="danger" text={`${t.used(formatKg(usedGrams))} ${t.shortfall(formatKg(-leftGrams))}`} />
      )}
      {parts.map(({ partTypeId, name, grams }) => (
        <FactRow key={partTypeId} label={name} value={formatKg(grams)} />
      ))}
      <FactRow label={t.loss} value={formatKg(lossGrams)} />
      <FactRow label={t.left} value={`${formatKg(Math.max(leftGrams, 0))} / ${formatKg(meatGrams)}`} />
      <FactRow label={t.cost} value={formatYen(costPerKg(purchase.subtotalYen, meatGrams))} />
      <FactRow total label={t.yield} value={formatPercent(yieldPct)} />
    </Section>
  );
}
