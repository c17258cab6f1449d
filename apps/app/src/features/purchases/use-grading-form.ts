import type { Capture } from "@game-meat/contract/capture-record";
import type { PriceList } from "@game-meat/contract/prices";
import { purchaseRefusals, purchasesApi } from "@game-meat/contract/purchases";
import { isRefused, partsOutweighCarcass, type QuoteRefusal, quotePurchase } from "@game-meat/domain/price";
import { formatKg, formatYen, sum } from "@game-meat/domain/units";
import { useRecordForm } from "../../forms/use-record-form";
import { useLanguage, useText } from "../../i18n/language";
import { huntersAnimal } from "../captures/animal-heading";
import { captureText } from "../captures/text";
import { type GradingValues, gradingOf, takeSoFar, valuesOfPurchase } from "./grading-values";
import { gradingText } from "./text";

export interface GradingContext {
  capture: Capture;
  /** With the prices of the purchase's own version, once it has one. */
  own: PriceList;
  /** With the prices now in force for the reception date. */
  current: PriceList;
}

export function explainRefusal({ code, ...details }: QuoteRefusal) {
  const refusal = purchaseRefusals[code](details);
  return { en: refusal.messageIn("en"), ja: refusal.messageIn("ja") };
}

export function useGradingForm({ capture, own, current }: GradingContext, onSaved: () => void) {
  const t = { ...useText(captureText), ...useText(gradingText) };
  const language = useLanguage();
  const { id, species, purchase } = capture;
  const carcassGrams = capture.reception?.carcassGrams ?? 0;

  const boughtBefore = (partId: string) => purchase?.parts.some(({ partTypeId }) => partTypeId === partId);
  const partTypes = own.partTypes.filter((part) => part.species === species && (part.active || boughtBefore(part.id)));
  const pricedParts = partTypes.filter((part) => own.prices.some(({ partTypeId }) => partTypeId === part.id));
  const usualBasis = pricedParts.length > 0 && pricedParts.every((part) => part.wholeCarcass) ? "whole" : "parts";

  function price(values: GradingValues, take = takeSoFar) {
    const terms = values.reprice ? current : own;
    const grading = gradingOf(values, partTypes, carcassGrams, take);
    return {
      terms,
      grading,
      quote: quotePurchase(
        terms,
        { species, carcassGrams, previous: purchase, retakeTaxRate: values.reprice },
        grading,
      ),
    };
  }

  function summary(values: GradingValues) {
    const { grading, quote } = price(values);
    const totals = isRefused(quote)
      ? []
      : [
          { label: t.subtotal, value: formatYen(quote.subtotalYen) },
          { label: t.tax(quote.taxPercent), value: formatYen(quote.taxYen) },
          { label: t.total, value: formatYen(quote.totalYen), total: true },
        ];
    return [
      { label: t.rank, value: own.ranks.find((rank) => rank.id === values.rankId)?.name ?? "" },
      ...grading.parts.map(({ partTypeId, grams }) => ({
        label: partTypes.find((part) => part.id === partTypeId)?.name ?? "",
        value: formatKg(grams),
      })),
      ...grading.adjustments.map(({ label, yen }) => ({ label, value: formatYen(yen) })),
      { label: t.reprice, value: values.reprice ? t.yes : "" },
      ...totals,
    ];
  }

  const form = useRecordForm({
    route: purchasesApi.save,
    draft: `grading ${id}`,
    initial: valuesOfPurchase(capture, usualBasis),
    request(values, take) {
      const { grading, quote } = price(values, take);
      if (isRefused(quote))
        take(quote.code === "unknown_rank" ? "rankId" : "price", { problem: explainRefusal(quote) });
      if (grading.parts.length === 0)
        take("parts", { problem: { en: gradingText.en.weighOne, ja: gradingText.ja.weighOne } });
      const expectedTotalYen = isRefused(quote) ? undefined : quote.totalYen;
      return {
        params: { id },
        body: { ...grading, revision: values.revision, reprice: values.reprice, expectedTotalYen },
      };
    },
    confirm: {
      title: t.confirm(huntersAnimal(capture, language)),
      summary,
      review: (_, { body: { parts } }) => ({
        warnings: [
          partsOutweighCarcass(parts, carcassGrams) &&
            t.heavy(formatKg(sum(parts.map(({ grams }) => grams))), formatKg(carcassGrams)),
        ],
      }),
    },
    onSaved,
  });
  return { form, partTypes, ...price(form.values) };
}
