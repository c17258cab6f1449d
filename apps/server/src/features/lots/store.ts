import type { BodyOf } from "@game-meat/contract/core/route";
import { lotRefusals, type lotsApi } from "@game-meat/contract/lots";
import { columns, found, sql, type Transaction } from "../../db/sql";
import { loadLot } from "./queries";

type LotFields = BodyOf<typeof lotsApi.create>;

export const animalsOf = (lots: Pick<LotFields, "sources">[]) =>
  lots.flatMap(({ sources }) => sources.map(({ captureId }) => captureId));

async function putSources(tx: Transaction, lotId: string, sources: LotFields["sources"]) {
  if (new Set(animalsOf([{ sources }])).size < sources.length) throw lotRefusals.repeated_source();
  await tx`
    insert into lot_sources ${tx(sources.map((source) => ({ lotId, ...source })))}
    on conflict (lot_id, capture_id) do update set grams = excluded.grams`;
}

export async function createLot(tx: Transaction, { sources, ...fields }: LotFields) {
  const number = sql`next_yearly_number('L', ${fields.producedOn})`;
  const { id } = found(await tx<{ id: string }[]>`insert into lots ${columns({ ...fields, number })} returning id`);
  await putSources(tx, id, sources);
  return loadLot(tx, id);
}

/** Animals leave first and join last, so that the lot's new use and date are judged against its new animals only. */
export async function correctLot(tx: Transaction, id: string, { sources, ...fields }: LotFields) {
  await tx`delete from lot_sources where lot_id = ${id} and capture_id <> all(${animalsOf([{ sources }])})`;
  await tx`update lots set ${columns(fields)} where id = ${id}`;
  await putSources(tx, id, sources);
  return loadLot(tx, id);
}
