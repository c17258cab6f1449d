import { MEAT_USES, SPECIES } from "@game-meat/domain/animals";
import { MAX_YEN_PER_KG } from "@game-meat/domain/price";
import { ADMINS, EVERYONE, STAFF } from "@game-meat/domain/roles";
import type { Yen } from "@game-meat/domain/units";
import { refusals } from "./core/refusal";
import { route } from "./core/route";
import {
  count,
  day,
  filledText,
  type Infer,
  id,
  instant,
  integer,
  listOf,
  nullable,
  object,
  oneOf,
  pageOf,
  pageQuery,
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

const taxRate = object({ id, use: oneOf(MEAT_USES), effectiveFrom: day, percent: integer(0, 100) });
export type TaxRate = Infer<typeof taxRate>;

/** Null for a proposal that nobody has answered. */
const proposalAnswer = nullable(oneOf(["accepted", "dismissed"]));

const catalogueChanges = object({
  "name?": filledText(50),
  "sortOrder?": integer(-100_000, 100_000),
  "active?": "boolean",
  "revision?": revision,
});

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
  updateRank: route({
    method: "PATCH",
    path: "/ranks/:id",
    roles: ADMINS,
    summary: "Edit, move, retire or restore a rank",
    body: { ...catalogueChanges, "criteria?": text(1000), "use?": oneOf(MEAT_USES) },
    reply: rank,
  }),
  updatePartType: route({
    method: "PATCH",
    path: "/part-types/:id",
    roles: ADMINS,
    summary: "Rename, move, retire or restore a part",
    body: catalogueChanges,
    reply: partType,
  }),
  versions: route({
    method: "GET",
    path: "/price-versions",
    roles: STAFF,
    summary: "The history of prices, latest saved first",
    query: pageQuery,
    reply: pageOf({ ...priceVersion, createdAt: instant, createdBy: "string", priceCount: count }),
  }),
  taxRates: route({
    method: "GET",
    path: "/tax-rates",
    roles: ADMINS,
    summary: "Dated tax rates, and the answer to the proposed cut for food",
    reply: { items: listOf(taxRate), nextCursor: "null", proposalAnswer },
  }),
  addTaxRate: route({
    method: "POST",
    path: "/tax-rates",
    roles: ADMINS,
    summary: "Add a tax rate from a day on. Purchases already graded keep theirs",
    body: { use: taxRate.use, effectiveFrom: day, percent: taxRate.percent },
    reply: taxRate,
  }),
  deleteTaxRate: route({
    method: "DELETE",
    path: "/tax-rates/:id",
    roles: ADMINS,
    summary: "Remove a tax rate that no purchase has used",
  }),
  answerProposal: route({
    method: "PUT",
    path: "/tax-rates/proposal",
    roles: ADMINS,
    summary: "Accept the proposed cut for food, which adds its rates, or dismiss it, which removes them",
    body: { answer: oneOf(["accepted", "dismissed"]) },
  }),
};

export const priceRefusals = refusals({
  repeated_price: {
    status: 422,
    constraints: ["unit_prices_pkey"],
    en: "The same rank and part has two prices",
    ja: "同じランクと部位に単価が2つあります",
  },
  name_taken: {
    status: 409,
    field: "name",
    constraints: ["ranks_name", "part_types_name"],
    en: "This name is already in use",
    ja: "この名前はすでに使われています",
  },
  tax_rate_exists: {
    status: 409,
    field: "effectiveFrom",
    constraints: ["tax_rates_start"],
    en: "A rate already starts on this day",
    ja: "この日から始まる税率がすでにあります",
  },
  tax_rate_in_use: {
    status: 409,
    en: "Purchases have been taxed at this rate, so it stays",
    ja: "この税率を使った買取があるため、削除できません",
  },
  rank_use_fixed: {
    status: 409,
    field: "use",
    en: "Animals have been graded with this rank, so its use is fixed. Add a new rank instead",
    ja: "このランクは格付けに使われているため、用途を変更できません。新しいランクを追加してください",
  },
});
