import { jsonRow, jsonRows } from "../../db/json";
import { sql } from "../../db/sql";

export const habitsJson = (hunterId: string) => {
  const latest = (count: number) =>
    sql`(select * from captures where hunter_id = ${hunterId} order by captured_at desc limit ${count}) recent`;
  return jsonRow(sql`
    select
      ${jsonRows(sql`
        select place_name as "placeName",
          (array_agg(lat order by captured_at desc) filter (where lat is not null))[1] as lat,
          (array_agg(lng order by captured_at desc) filter (where lng is not null))[1] as lng
        from ${latest(100)} where place_name <> '' group by place_name order by count(*) desc, max(captured_at) desc limit 6`)} as places,
      ${jsonRow(sql`select species, species_other as "speciesOther", method, municipality, purpose from ${latest(1)}`)} as last,
      coalesce((select hygiene from ${latest(100)} where hygiene <> '{}' order by captured_at desc limit 1), '{}') as hygiene
    from users where id = ${hunterId}`);
};
