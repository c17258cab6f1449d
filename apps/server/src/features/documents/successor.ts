import { documentRefusals } from "@game-meat/contract/documents";
import type { Transaction } from "../../db/sql";
import { lockMoney } from "../payments/ledger";
import { draftDocuments } from "./draft";
import { loadDocument } from "./queries";
import { retireDocument } from "./retire";

/** Retires a document, and drafts it anew for the same deliveries. */
export async function draftSuccessor(tx: Transaction, id: string) {
  await lockMoney(tx);
  const replaced = await loadDocument(tx, id);
  const { state, type, captureIds, periodFrom: from, periodTo: to } = replaced;
  if (state !== "live") throw documentRefusals.document_not_live();
  await retireDocument(tx, replaced, "superseded");
  const days = await tx<
    { day: string }[]
  >`select received_on as day from receptions where capture_id = any(${captureIds})`;
  // A correction can have moved a delivery out of the period, which is then no longer stated.
  const period = from && to && days.every(({ day }) => from <= day && day <= to) ? { from, to } : null;
  return { replaced, draft: await draftDocuments(tx, { type, captureIds }, { id, period }) };
}
