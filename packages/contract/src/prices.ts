import { MEAT_USES, SPECIES } from "@game-meat/domain/animals";
import { MAX_YEN_PER_KG } from "@game-meat/domain/price";
import { ADMINS, EVERYONE } from "@game-meat/domain/roles";
import type { Yen } from "@game-meat/domain/units";
import { refusals } from "./core/refusal";
import { route } from "./core/route";
import {
  day,
  filledText,
  type Infer,
  id,
  integer,
  listOf,
  nullable,
  object,
  oneOf,
  revision,
  text,
} from "./core/shapes";

const rank = object({
  id,
  revision,
  name: "string",
  criteria: "string",
  use: oneOf(MEAT_USES),
  sortOrder: "number.integer",
  active: "boolean",
});
export type Rank = Infer<typeof rank>;

const partType = object({
  id,
  revision,
  species: oneOf(SPECIES),
  name: "string",
  wholeCarcass: "boolean",
  sortOrder: "number.integer",
  active: "boolean",
});
export type PartType = Infer<typeof partType>;

const unitPrice = object({ rankId: id, partTypeId: id, yenPerKg: integer<Yen>(0, MAX_YEN_PER_KG) });
const priceVersion = object({ id, effectiveFrom: day });

const priceList = object({
  version: nullable(priceVersion),
  ranks: listOf(rank),
  partTypes: listOf(partType),
  prices: listOf(unitPrice),
  taxRates: listOf({ use: oneOf(MEAT_USES), percent: "number.integer" }),
});
export type PriceList = Infer<typeof priceList>;

export const pricesApi = {
  list: route({
    method: "GET",
    path: "/prices",
    roles: EVERYONE,
    summary:
      "Ranks, parts, prices and tax rates on a day (today by default); versionId takes the prices of that version",
    query: { "on?": day, "versionId?": id },
    reply: priceList,
  }),
  createRank: route({
    method: "POST",
    path: "/ranks",
    roles: ADMINS,
    summary: "Add a rank",
    body: { name: filledText(50), criteria: text(1000), "use?": oneOf(MEAT_USES) },
    reply: rank,
  }),
  createPartType: route({
    method: "POST",
    path: "/part-types",
    roles: ADMINS,
    summary: "Add a part to a species",
    body: { species: oneOf(SPECIES), name: filledText(50) },
    reply: partType,
  }),
  createVersion: route({
    method: "POST",
    path: "/price-versions",
    roles: ADMINS,
    summary: "Save a whole price grid as a new version; a cell left out has no price",
    body: { effectiveFrom: day, prices: listOf(unitPrice, { max: 5000 }) },
    reply: priceVersion,
  }),
};

export const priceRefusals = refusals({
  repeated_price: {
    status: 422,
    constraints: ["unit_prices_pkey"],
    en: "The same rank and part has two prices",
    ja: "同じランクと部位に単価が2つあります",
  },
  rank_use_fixed: {
    status: 409,
    field: "use",
    en: "Animals have been graded with this rank, so its use is fixed. Add a new rank instead",
    ja: "このランクは格付けに使われているため、用途を変更できません。新しいランクを追加してください",
  },
});
