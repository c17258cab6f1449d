import { commonRefusals } from "@game-meat/contract/core/common-refusals";
import { columns, found, type Transaction } from "./sql";

/** A stage's save must name the revision that it started from, and none if it starts the stage. */
export function requireRevision(current: { revision: number } | null, named: number | undefined) {
  if (current?.revision !== named) throw commonRefusals.stale_revision({ revision: current?.revision ?? null });
}

/** Applies a PATCH to one row. Only the given fields change, so naming a revision is optional. */
export async function patchRow(
  tx: Transaction,
  table: string,
  id: string,
  { revision, ...changes }: { revision?: number },
) {
  const current = found(
    await tx<{ revision: number }[]>`select revision from ${tx(table)} where id = ${id} for no key update`,
  );
  if (revision !== undefined) requireRevision(current, revision);
  if (Object.values(changes).some((value) => value !== undefined))
    await tx`update ${tx(table)} set ${columns(changes)} where id = ${id}`;
}
