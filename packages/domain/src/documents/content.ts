// What a document says. It is worked out once, when the document is issued, and stored as it is.
import type { MeatUse, Species } from "../animals";
import type { Day, Period } from "../calendar";
import type { PaymentMethod } from "../payments";
import { deductiblePercentOn, percentOf } from "../tax";
import { divideDown, type Grams, sum, type Yen } from "../units";
import type { Language } from "../wording";

export const DOCUMENT_NAMES = {
  slip: { en: "Purchase slip", ja: "買取伝票" },
  delivery: { en: "Delivery note", ja: "納品書" },
  receipt: { en: "Receipt", ja: "領収書" },
  invoice: { en: "Qualified invoice", ja: "仕入明細書" },
};
export type DocumentType = keyof typeof DOCUMENT_NAMES;

export const NUMBER_PREFIXES: Record<DocumentType, string> = {
  slip: "PS",
  delivery: "DN",
  receipt: "RC",
  invoice: "INV",
};

/** An invoice of a seller who is not registered must not call itself qualified. */
export const documentName = ({ type, qualified }: { type: DocumentType; qualified: boolean }) =>
  type === "invoice" && !qualified ? { en: "Purchase statement", ja: "仕入明細書" } : DOCUMENT_NAMES[type];

/** How long a hunter's silence takes to count as confirming an invoice. */
export const CONFIRMATION_DAYS = 14;

export interface Delivery {
  captureId: string;
  code: string;
  receivedOn: Day;
  species: Species;
  speciesOther: string | null;
  carcassGrams: Grams;
  rankName: string;
  use: MeatUse;
  parts: { name: string; grams: Grams; yenPerKg: Yen; lineYen: Yen }[];
  adjustments: { label: string; yen: Yen }[];
  subtotalYen: Yen;
  taxPercent: number;
  taxYen: Yen;
  totalYen: Yen;
  /** On a receipt: the money that it acknowledges for this delivery. */
  paidYen?: Yen;
}

export interface RateTotal {
  ratePercent: number;
  subtotalYen: Yen;
  taxYen: Yen;
}

export interface Party {
  name: string;
  address: string;
  phone: string;
  invoiceRegNo: string | null;
}

export interface DocumentContent {
  type: DocumentType;
  language: Language;
  /** Null in a preview. */
  number: string | null;
  issuedOn: Day;
  period: Period | null;
  buyer: Party;
  seller: Party;
  deliveries: Delivery[];
  taxes: RateTotal[];
  totalYen: Yen;
  /** The number of the document that this one replaces. */
  supersedes: string | null;
  /** On an invoice. */
  confirmBy?: Day;
  /** On an invoice of a seller who is not registered. */
  deductible?: { percent: number; taxYen: Yen; deductibleYen: Yen }[];
  /** On a receipt. */
  payments?: { paidOn: Day; method: PaymentMethod; yen: Yen }[];
}

function groupedBy<T>(items: readonly T[], keyOf: (item: T) => number): [number, T[]][] {
  return [...new Set(items.map(keyOf))]
    .sort((a, b) => a - b)
    .map((key) => [key, items.filter((item) => keyOf(item) === key)]);
}

export type Taxable = Pick<Delivery, "receivedOn" | "subtotalYen" | "taxPercent">;

const byRate = <T extends Taxable>(deliveries: readonly T[]) => groupedBy(deliveries, ({ taxPercent }) => taxPercent);
const subtotalOf = (deliveries: readonly Taxable[]) => sum(deliveries.map(({ subtotalYen }) => subtotalYen));
const ownTaxOf = (deliveries: readonly Delivery[]) => sum(deliveries.map(({ taxYen }) => taxYen));

function receiptTotal(ratePercent: number, deliveries: Delivery[]) {
  const paid = sum(deliveries.map(({ paidYen = 0 }) => paidYen));
  const inFull = deliveries.every(({ paidYen = 0, totalYen }) => paidYen >= totalYen);
  const taxYen = inFull ? paid - subtotalOf(deliveries) : divideDown(paid * ratePercent, 100 + ratePercent);
  return { ratePercent, subtotalYen: paid - taxYen, taxYen };
}

/** The law has an invoice round its tax once per rate. Slips and delivery notes add up each delivery's own. */
export const taxesOf = (type: DocumentType, deliveries: readonly Delivery[]): RateTotal[] =>
  byRate(deliveries).map(([ratePercent, group]) => {
    if (type === "receipt") return receiptTotal(ratePercent, group);
    const subtotalYen = subtotalOf(group);
    return {
      ratePercent,
      subtotalYen,
      taxYen: type === "invoice" ? percentOf(subtotalYen, ratePercent) : ownTaxOf(group),
    };
  });

export const totalOf = (taxes: readonly RateTotal[]): Yen =>
  sum(taxes.map(({ subtotalYen, taxYen }) => subtotalYen + taxYen));

/** What an invoice's tax exceeds its deliveries' own by, per rate. It is owed with the last delivery at that rate. */
export const roundingsOf = (deliveries: readonly Delivery[]) =>
  byRate(deliveries)
    .map(([ratePercent, group]) => ({
      ratePercent,
      captureId: group.at(-1)?.captureId,
      yen: percentOf(subtotalOf(group), ratePercent) - ownTaxOf(group),
    }))
    .filter(({ yen }) => yen !== 0);

/** Splits an invoice's tax by the share that the buyer may deduct. The parts add up to the tax of the invoice. */
export function deductibleOf(deliveries: readonly Taxable[]): NonNullable<DocumentContent["deductible"]> {
  const shareOf = ({ receivedOn }: Taxable) => deductiblePercentOn(receivedOn);
  const taxFrom = (lowestShare: number) =>
    sum(
      byRate(deliveries.filter((each) => shareOf(each) >= lowestShare)).map(([ratePercent, group]) =>
        percentOf(subtotalOf(group), ratePercent),
      ),
    );
  return groupedBy(deliveries, shareOf)
    .reverse()
    .map(([percent]) => {
      const taxYen = taxFrom(percent) - taxFrom(percent + 1);
      return { percent, taxYen, deductibleYen: percentOf(taxYen, percent) };
    });
}
