import type { Document } from "@game-meat/contract/documents";
import { type DocumentContent, NUMBER_PREFIXES, roundingsOf } from "@game-meat/domain/documents/content";
import { sum, type Yen } from "@game-meat/domain/units";
import { columns, found, sql, type Transaction } from "../../db/sql";
import { rowSender } from "../notifications/push-sender";
import { requireTotal } from "../purchases/pricing";
import type { Draft } from "./draft";
import { loadDocument } from "./queries";

async function storeDocument(
  tx: Transaction,
  { hunterId, receiptLines }: Draft,
  drafted: DocumentContent,
  replaced: Document | undefined,
  successor: boolean,
) {
  const { type, issuedOn, deliveries, period, seller, totalYen, confirmBy } = drafted;
  const { number } = found(
    await tx<{ number: string }[]>`select next_yearly_number(${NUMBER_PREFIXES[type]}, ${issuedOn}) as number`,
  );
  const content: DocumentContent = { ...drafted, number, supersedes: replaced?.number ?? null };
  const [firstDay, lastDay] = [deliveries[0]?.receivedOn, deliveries.at(-1)?.receivedOn];

  const { id: documentId } = found(
    await tx<{ id: string }[]>`
    insert into documents ${columns({
      hunterId,
      type,
      number,
      firstDay,
      lastDay,
      totalYen,
      confirmBy,
      qualified: seller.invoiceRegNo !== null,
      periodFrom: period?.from,
      periodTo: period?.to,
      supersedes: successor ? replaced?.id : undefined,
      content: sql`${JSON.stringify(content)}::text::jsonb`,
    })} returning id`,
  );

  const roundings = type === "invoice" ? roundingsOf(deliveries) : [];
  const items = deliveries.map(({ captureId, taxPercent }) => {
    const roundingYen = roundings.find((rounding) => rounding.captureId === captureId)?.yen ?? 0;
    return { hunterId, documentId, captureId, type, taxPercent, roundingYen, lastDay: lastDay as string };
  });
  await tx`insert into document_items ${tx(items)}`;
  if (receiptLines.length > 0)
    await tx`insert into receipt_lines ${tx(receiptLines.map((line) => ({ hunterId, documentId, ...line })))}`;
  const facts = { documentId, documentType: type, documentNumber: number };
  await rowSender(tx).send({ userId: hunterId, kind: "documentIssued", facts });
  return { id: documentId, number };
}

/** Refuses a draft with nothing in it. */
export function totalToIssue({ contents, whyEmpty }: Draft) {
  if (contents.length === 0) throw whyEmpty();
  return sum(contents.map(({ totalYen }) => totalYen));
}

/** Freezes the content and takes the numbers in the caller's transaction, so a failure leaves no gap. */
export async function issueDraft(
  tx: Transaction,
  draft: Draft,
  expectedTotalYen: Yen | undefined,
  replaced?: Document,
) {
  requireTotal({ totalYen: totalToIssue(draft) }, expectedTotalYen);
  const stored = [];
  for (const content of draft.contents)
    stored.push(await storeDocument(tx, draft, content, replaced, stored.length === 0));
  return { ...(await loadDocument(tx, found(stored).id)), others: stored.slice(1) };
}
