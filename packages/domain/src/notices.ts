import type { DocumentType } from "./documents/content";
import type { Yen } from "./units";

export const NOTICE_KINDS = [
  "received",
  "priced",
  "priceChanged",
  "receptionDeleted",
  "purchaseDeleted",
  "refused",
  "documentIssued",
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

export interface Notice {
  userId: string;
  kind: NoticeKind;
  captureId?: string;
  /** What was true when the notice was sent; the record may have moved on since. */
  facts?: {
    totalYen?: Yen;
    previousTotalYen?: Yen;
    reason?: string;
    documentId?: string;
    documentType?: DocumentType;
    documentNumber?: string;
  };
}

/** How a hunter is told of something. */
export interface PushSender {
  send(notice: Notice): Promise<void>;
}

interface PriceOutcome {
  hunterId: string;
  captureId: string;
  totalYen: Yen;
  previousTotalYen: Yen | undefined;
}

/** Tells the hunter of a first price or a changed total, and stays quiet about any other save. */
export async function announcePrice(sender: PushSender, { hunterId, captureId, ...facts }: PriceOutcome) {
  if (facts.totalYen === facts.previousTotalYen) return;
  const kind = facts.previousTotalYen === undefined ? "priced" : "priceChanged";
  await sender.send({ userId: hunterId, kind, captureId, facts });
}
