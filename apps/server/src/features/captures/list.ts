import type { capturesApi } from "@game-meat/contract/captures";
import type { QueryOf } from "@game-meat/contract/core/route";
import { addMonths, japanInstant } from "@game-meat/domain/calendar";
import { normalizeCode } from "@game-meat/domain/codes";
import { readScan } from "@game-meat/domain/scans";
import { jsonPage } from "../../db/json";
import { allOf, sql } from "../../db/sql";
import { personMatches } from "../users/queries";
import { captureSummary } from "./queries";

/** By the start of its code, its tag's number, its place or its hunter. */
function captureMatches(search: string) {
  const scan = readScan(search);
  const code = normalizeCode("tagOf" in scan ? scan.tagOf : search);
  return sql`(${sql`or`.join([
    code.length >= 4 && sql`starts_with(c.code, ${code})`,
    "tagNumber" in scan && sql`c.id = (select capture_id from receptions where tag_number = ${scan.tagNumber})`,
    !("tagNumber" in scan) && sql`strpos(c.place_key, (select search_key(${search}))) > 0`,
    !("tagNumber" in scan) && sql`c.hunter_id in (select u.id from users u where ${personMatches(search)})`,
  ])})`;
}

const startOf = (month: string) => japanInstant(`${month}-01`);

export const capturePageJson = (query: QueryOf<typeof capturesApi.list>) => {
  const { status, species, month, hunterId, rankId, receivedFrom, receivedTo, condition, inStock, search } = query;
  const receivedWithin = allOf(
    receivedFrom && sql`received_on >= ${receivedFrom}`,
    receivedTo && sql`received_on <= ${receivedTo}`,
  );
  return jsonPage(query, {
    ...captureSummary,
    from: sql`captures`,
    as: "c",
    where: allOf(
      status && sql`c.status = ${status}`,
      species && sql`c.species = ${species}`,
      month && sql`c.captured_at >= ${startOf(month)} and c.captured_at < ${startOf(addMonths(month, 1))}`,
      hunterId && sql`c.hunter_id = ${hunterId}`,
      condition && sql`c.condition = ${condition}`,
      inStock && sql`c.condition is null and c.id in (select capture_id from butcherings where left_grams > 0)`,
      search && captureMatches(search),
      rankId && sql`c.id in (select capture_id from purchases where rank_id = ${rankId})`,
      (receivedFrom || receivedTo) && sql`c.id in (select capture_id from receptions where ${receivedWithin})`,
    ),
    orderBy: [sql`c.captured_at`, sql`c.id`],
  });
};
