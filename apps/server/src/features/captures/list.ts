import type { capturesApi } from "@game-meat/contract/captures";
import type { QueryOf } from "@game-meat/contract/core/route";
import { addDays, addMonths, japanInstant } from "@game-meat/domain/calendar";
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

type Query = QueryOf<typeof capturesApi.list>;

function deliveryMatches({ rankId, receivedFrom, receivedTo }: Query) {
  const among = sql`c.id in (select capture_id from delivery_figures where ${allOf(
    rankId && sql`rank_id = ${rankId}`,
    receivedFrom && sql`received_on >= ${receivedFrom}`,
    receivedTo && sql`received_on <= ${receivedTo}`,
  )})`;
  // The planner always expects few matches, and fetches and sorts them all. "is true" has it walk the list past a hashed set.
  const few = receivedFrom && receivedTo && receivedTo <= addDays(receivedFrom, 31);
  return few ? among : sql`(${among}) is true`;
}

export const capturePageJson = (query: Query) => {
  const { status, species, month, hunterId, rankId, receivedFrom, receivedTo, condition, inStock, search } = query;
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
      (rankId || receivedFrom || receivedTo) && deliveryMatches(query),
    ),
    orderBy: [sql`c.captured_at`, sql`c.id`],
  });
};
