import { documentRefusals } from "@game-meat/contract/documents";
import type { Transaction } from "../../db/sql";
import { lockMoney } from "../payments/ledger";
import { draftDocuments } from "./draft";
import { loadDocument } from "./queries";

/** Retires a document, and drafts it anew for the same deliveries. */
export async function draftSuccessor(tx: Transaction, id: string) {
  await lockMoney(tx);
  const replaced = await loadDocument(tx, id);
  const { state, type, captureIds, periodFrom: from, periodTo: to } = replaced;
  if (state !== "live") throw documentRefusals.document_not_live();
  // The animals are locked before the document, as a correction of one does.
  const days = await tx<{ day: string }[]>`
    select r.received_on as day from captures c join receptions r on r.capture_id = c.id
    where c.id = any(${captureIds}) order by c.id for share of c`;
  await tx`update documents set state = 'superseded' where id = ${id}`;
  // A correction can have moved a delivery out of the period, which is then no longer stated.
  const period = from && to && days.every(({ day }) => from <= day && day <= to) ? { from, to } : null;
  return { replaced, draft: await draftDocuments(tx, { type, captureIds }, { id, period }) };
}
