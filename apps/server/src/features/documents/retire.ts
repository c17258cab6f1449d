import type { Document } from "@game-meat/contract/documents";
import type { Transaction } from "../../db/sql";
import { lockCaptures } from "../captures/queries";

/** The animals are locked before the document, as a correction of one does, so that the two cannot deadlock. */
export async function retireDocument(tx: Transaction, { id, captureIds }: Document, state: "superseded" | "deleted") {
  await lockCaptures(tx, captureIds);
  await tx`update documents set state = ${state} where id = ${id}`;
}
