import type { PublicLot } from "@game-meat/contract/lots";
import { asSystem } from "../../db/database";
import { jsonRow, jsonRows, load } from "../../db/json";
import { type Pool, sql } from "../../db/sql";

/** Everything that a shopper may know is named here. No person, place name, position or price is. */
export const loadPublicLot = (pool: Pool, publicCode: string) =>
  asSystem(pool, (tx) =>
    load<PublicLot>(
      tx,
      jsonRow(sql`
        select l.product_name as "productName", l.number, l.use, l.produced_on as "producedOn", l.expires_on as "expiresOn",
          exists (
            select from lot_sources s join restrictions r using (capture_id)
            where s.lot_id = l.id and r.closed_at is null and r.grams is null and (r.recall or r.kind = 'condemnation')
          ) as recalled,
          ${jsonRow(sql`select name, address, phone from organizations where id = l.org_id`)} as processor,
          ${jsonRows(sql`
            select c.species, c.species_other as "speciesOther", japan_day(c.captured_at) as "capturedOn", c.municipality, c.method
            from lot_sources s join captures c on c.id = s.capture_id where s.lot_id = l.id order by 3`)} as animals
        from lots l where l.public_code = ${publicCode}`),
    ),
  );
