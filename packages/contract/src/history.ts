import { EVERYONE } from "@game-meat/domain/roles";
import { route } from "./core/route";
import { count, type Infer, id, object, oneOf, pageOf, totalGrams, totalYen } from "./core/shapes";

/** Sums over deliveries, by the day of their reception. */
export const totals = object({
  count,
  carcassGrams: totalGrams,
  purchasedGrams: totalGrams,
  butcheredGrams: totalGrams,
  /** Butchered kg over the carcass kg of the butchered animals; null if there are none. */
  yieldPct: "number | null",
  /** With tax, and with `roundingYen`. */
  totalYen,
  /** What invoices added by rounding tax once per rate. */
  roundingYen: totalYen,
});
export type Totals = Infer<typeof totals>;

export const historyApi = {
  get: route({
    method: "GET",
    path: "/history",
    roles: EVERYONE,
    summary: "A hunter's deliveries summed by month or year, latest first. Staff name the hunter",
    query: { "by?": oneOf(["month", "year"]), "hunterId?": id },
    reply: pageOf({ period: "string", ...totals }),
  }),
};
