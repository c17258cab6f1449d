import type { Capture } from "@game-meat/contract/capture-record";
import type { PartType } from "@game-meat/contract/prices";
import { MAX_ADJUSTMENT_YEN } from "@game-meat/contract/purchases";
import type { Grading } from "@game-meat/domain/price";
import { kgText, parseWeight, parseYen } from "@game-meat/domain/units";
import type { Take } from "../../forms/check-request";

export interface GradingValues {
  revision?: number;
  rankId: string;
  basis: "parts" | "whole";
  /** Kilograms as typed, by part. A part that is not bought stays empty. */
  weights: Record<string, string>;
  adjustments: { label: string; yen: string; kind: "bonus" | "deduction" }[];
  reprice: boolean;
}

export const valuesOfPurchase = ({ purchase }: Capture, usualBasis: GradingValues["basis"]): GradingValues => ({
  revision: purchase?.revision,
  rankId: purchase?.rankId ?? "",
  basis: purchase ? (purchase.parts.some((part) => part.wholeCarcass) ? "whole" : "parts") : usualBasis,
  weights: Object.fromEntries(
    (purchase?.parts ?? []).filter((part) => !part.wholeCarcass).map((part) => [part.partTypeId, kgText(part.grams)]),
  ),
  adjustments: (purchase?.adjustments ?? []).map(({ label, yen }) => ({
    label,
    yen: String(Math.abs(yen)),
    kind: yen < 0 ? "deduction" : "bonus",
  })),
  reprice: false,
});

/** For the live price, where a field that is half typed is simply left out. */
export const takeSoFar: Take = (_, parsed) => (parsed.problem ? (undefined as never) : parsed.value);

export function gradingOf(values: GradingValues, partTypes: PartType[], carcassGrams: number, take: Take) {
  const parts = partTypes.flatMap(({ id: partTypeId, wholeCarcass }) => {
    if (wholeCarcass !== (values.basis === "whole")) return [];
    const typed = values.weights[partTypeId]?.trim();
    const grams = wholeCarcass ? carcassGrams : typed && take(`weights.${partTypeId}`, parseWeight(typed));
    return grams ? [{ partTypeId, grams }] : [];
  });
  const adjustments = values.adjustments.map(({ label, yen, kind }, at) => ({
    label,
    yen:
      (take(`adjustments.${at}.yen`, parseYen(yen, { max: MAX_ADJUSTMENT_YEN })) ?? 0) *
      (kind === "deduction" ? -1 : 1),
  }));
  return { rankId: values.rankId, parts, adjustments } satisfies Grading;
}
