// Replies are built as JSON by Postgres and sent on as they are, which makes a read one round trip and no parsing.
import type { PageQuery } from "@game-meat/contract/core/shapes";
import { allOf, type Fragment, found, sql, type Transaction } from "./sql";

/** The query's one row as an object, or null. Column aliases become the keys. */
export const jsonRow = (query: Fragment) => sql`(select to_json(item) from (${query}) item)`;

export const jsonRows = (query: Fragment) =>
  sql`(select coalesce(array_to_json(array_agg(item)), '[]') from (${query}) item)`;

/** A list short enough to come whole, in the same shape as a paged one. */
export const jsonList = (query: Fragment) => sql`json_build_object('items', ${jsonRows(query)}, 'nextCursor', null)`;

const DEFAULT_PAGE_SIZE = 50;

interface PagedQuery {
  select: Fragment;
  from: Fragment;
  as: string;
  /** Joined to the page's own rows, once those have been chosen. */
  joins?: Fragment;
  where?: Fragment;
  /** A sort key that is never null, and a unique value without spaces that breaks its ties. Back them with an index. */
  orderBy: [key: Fragment, id: Fragment];
  ascending?: boolean;
}

/** One page by keyset, so the last page is as quick as the first. The cursor is the last row's key and id, in hex. */
export function jsonPage(
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
  { select, from, as, joins = sql``, where, orderBy: [key, id], ascending }: PagedQuery,
) {
  const [direction, beyond] = ascending ? [sql`asc`, sql`>`] : [sql`desc`, sql`<`];
  const [lastId = "", ...lastKey] = Buffer.from(cursor ?? "", "hex")
    .toString()
    .split(" ");
  // A literal lets the cached plan know how few rows are wanted.
  const size = sql.unsafe(limit.toFixed());
  return sql`(
    select json_build_object(
      'items', coalesce(array_to_json((array_agg(item))[:${size}]), '[]'),
      'nextCursor', case when count(*) > ${size}
        then encode(convert_to((array_agg(page_id))[${size}] || ' ' || (to_json((array_agg(page_key))[${size}]) #>> '{}'), 'UTF8'), 'hex') end
    )
    from (
      select item, page_key, page_id
      from (
        select ${sql(as)}.*, ${key} as page_key, ${id} as page_id
        from ${from} ${sql(as)}
        where ${allOf(where, cursor && sql`(${key}, ${id}) ${beyond} (${lastKey.join(" ")}, ${lastId})`)}
        order by ${key} ${direction}, ${id} ${direction}
        limit ${size} + 1
      ) ${sql(as)} ${joins}, lateral (select ${select}) item
      order by page_key ${direction}, page_id ${direction}
    ) page
  )`;
}

/** Reads a JSON expression inside a transaction; null is a 404. */
export async function load<T>(tx: Transaction, json: Fragment): Promise<T> {
  const rows = await tx<{ value: T | null }[]>`select ${json} as value`;
  return found(rows.flatMap(({ value }) => (value === null ? [] : [value])));
}

/** JSON on its way from the database to the wire. It stays as bytes: decoding Japanese costs more than routing it. */
export class JsonText<T> {
  constructor(readonly bytes: Buffer) {}

  parse(): T {
    return JSON.parse(this.bytes.toString());
  }
}
