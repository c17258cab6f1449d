import { asSystem } from "../db/database";
import { type Fragment, sql } from "../db/sql";
import type { Services } from "../services";
import { readIntact, storedFiles } from "./catalogue";

/** Each query names the records that break it. The arithmetic is written again here on purpose, as a second opinion. */
export const invariants = (): Record<string, Fragment> => ({
  "a line's amount is not its weight at its version's price": sql`
    select c.code from part_weights w join purchases p on p.id = w.purchase_id join captures c on c.id = p.capture_id
    left join unit_prices u on (u.version_id, u.rank_id, u.part_type_id) = (p.price_version_id, p.rank_id, w.part_type_id)
    where w.line_yen <> w.grams::bigint * w.yen_per_kg / 1000 or w.yen_per_kg is distinct from u.yen_per_kg`,
  "a purchase's amounts do not follow from its lines": sql`
    select c.code from purchases p join captures c on c.id = p.capture_id
    left join (select purchase_id as id, sum(line_yen) as yen, sum(grams) as grams from part_weights group by 1) lines on lines.id = p.id
    where p.subtotal_yen is distinct from lines.yen + (select coalesce(sum((each ->> 'yen')::int), 0) from jsonb_array_elements(p.adjustments) each)
      or p.purchased_grams <> lines.grams or p.tax_yen <> p.subtotal_yen::bigint * p.tax_percent / 100`,
  "a status does not follow from the stages": sql`
    select c.code from captures c where c.status <> case
      when exists (select from lot_sources where capture_id = c.id) then 'processed' when exists (select from butcherings where capture_id = c.id) then 'butchered'
      when exists (select from purchases where capture_id = c.id) then 'graded' when exists (select from receptions where capture_id = c.id) then 'received'
      else 'registered' end`,
  "the figures that totals add up are not those of the stages": sql`
    select c.code from delivery_figures f full join figures_of_stages s using (capture_id) join captures c on c.id = capture_id
    where row(f.*) is distinct from row(s.*)`,
  "a safety status does not follow from the restrictions": sql`
    select c.code from captures c
    where (c.condition is not null) <> (c.id in (select capture_id from restrictions where closed_at is null and grams is null))`,
  "an animal's stock does not add up": sql`
    select c.code from butcherings b join captures c on c.id = b.capture_id
    where b.meat_grams is distinct from (select sum(grams) from butchered_parts where capture_id = c.id)
      or b.used_grams <> (select coalesce(sum(grams), 0) from lot_sources where capture_id = c.id)`,
  "lots have used more than was butchered": sql`select c.code from butcherings b join captures c on c.id = b.capture_id where b.left_grams < 0`,
  "a lot's stock does not add up, or it has no animal": sql`
    select l.number from lots l
    where l.shipped_grams <> (select coalesce(sum(grams), 0) from shipments where lot_id = l.id) or not exists (select from lot_sources where lot_id = l.id)`,
  "document numbers have a gap": sql`
    select c.series from counters c
    left join (select org_id, substring(number from '^(.*)-') as series, count(*), max(substring(number from '[0-9]+$')::int) from documents group by 1, 2) d using (org_id, series)
    where c.series ~ '^(PS|DN|RC|INV)-' and (c.last, c.last) is distinct from (d.count, d.max)`,
  "a document disagrees with its frozen content": sql`
    select d.number from documents d
    where d.total_yen <> (d.content ->> 'totalYen')::bigint or d.number <> d.content ->> 'number'
      or jsonb_array_length(d.content -> 'deliveries') <> (select count(*) from document_items i where i.document_id = d.id and i.live = (d.state = 'live'))`,
  "a current invoice is not its purchases and its rounding": sql`
    select d.number from documents d where d.type = 'invoice' and d.state = 'live' and not d.outdated
      and d.total_yen is distinct from (select sum(p.total_yen + i.rounding_yen) from document_items i join purchases p using (capture_id) where i.document_id = d.id)`,
  "current receipts state more than was paid": sql`
    select min(d.number) from receipt_lines r join documents d on d.id = r.document_id left join payments p on p.id = r.payment_id
    where r.live and not d.outdated group by r.payment_id, p.yen having sum(r.yen) > coalesce(p.yen, 0)`,
  "a capture names a photo that is not there": sql`select c.code from captures c, unnest(c.photo_ids) photo where photo not in (select id from photos)`,
});

/** Scans all records and files, and yields a line for each breach. */
export async function* breaches({ pool, files }: Services) {
  for (const [breach, query] of Object.entries(invariants()))
    for (const [record] of await asSystem(pool, (tx) => tx`${query}`.values())) yield `${record}: ${breach}`;

  for await (const { key } of storedFiles(pool)) {
    const { fault } = await readIntact(files, key);
    if (fault) yield `${key}: ${fault}`;
  }
}
