import { ADMINS } from "@game-meat/domain/roles";
import { route } from "./core/route";
import { day, type Infer, listOf, object, oneOf } from "./core/shapes";
import { totals } from "./history";

export const GROUPINGS = ["hunter", "month", "species", "rank"] as const;
export type Grouping = (typeof GROUPINGS)[number];

export const analysisQuery = object({ from: day, to: day, "by?": oneOf(GROUPINGS) });

/** `key` is the hunter's or rank's id, the species or the month. It is null for what has none, such as an ungraded animal's rank. */
const group = object({ key: "string | null", name: "string | null", ...totals });
export type Group = Infer<typeof group>;

export const analysisApi = {
  get: route({
    method: "GET",
    path: "/analysis",
    roles: ADMINS,
    summary: "Deliveries of a period summed by hunter, month, species or rank",
    query: analysisQuery,
    reply: { items: listOf(group), nextCursor: "null", total: totals },
  }),
};
