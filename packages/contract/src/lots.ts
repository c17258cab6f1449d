import { MEAT_USES, METHODS, SPECIES } from "@game-meat/domain/animals";
import { PROCESS_NAMES, STORAGE_NAMES } from "@game-meat/domain/lots";
import { ADMINS, STAFF } from "@game-meat/domain/roles";
import { MAX_GRAMS } from "@game-meat/domain/units";
import { captureSummary } from "./capture-record";
import { refusals } from "./core/refusal";
import { route } from "./core/route";
import {
  day,
  filledText,
  grams,
  type Infer,
  id,
  keyOf,
  listOf,
  nullable,
  object,
  oneOf,
  pageOf,
  pageQuery,
  pastDay,
  queryFlag,
  queryInteger,
  revision,
  text,
  totalGrams,
  totalYen,
  typedConfirmation,
} from "./core/shapes";

const lotFields = object({
  productName: filledText(60),
  producedOn: pastDay,
  grams,
  sources: listOf({ captureId: id, grams }, { min: 1, max: 200 }),
  "use?": oneOf(MEAT_USES),
  "process?": nullable(keyOf(PROCESS_NAMES)),
  "expiresOn?": nullable(day),
  "storage?": nullable(keyOf(STORAGE_NAMES)),
  "metalDetected?": "boolean",
});

const lotSummary = object({
  id,
  number: "string",
  productName: "string",
  use: oneOf(MEAT_USES),
  producedOn: day,
  expiresOn: nullable(day),
  grams,
  onHandGrams: totalGrams,
  /** One of its animals is held or condemned, so it cannot ship. */
  stopped: "boolean",
});
export type LotSummary = Infer<typeof lotSummary>;

const shipment = object({
  id,
  revision,
  buyerName: "string",
  buyerContact: "string",
  shippedOn: day,
  grams,
  shippedBy: "string",
});
export type Shipment = Infer<typeof shipment>;

export const lot = object({
  ...lotSummary,
  revision,
  publicCode: "string",
  process: nullable(keyOf(PROCESS_NAMES)),
  storage: nullable(keyOf(STORAGE_NAMES)),
  metalDetected: "boolean",
  madeBy: "string",
  /** Each animal's price before tax, in the share of its butchered weight that this lot drew. */
  meatCostYen: totalYen,
  sources: listOf({ grams, capture: captureSummary }),
  shipments: listOf(shipment),
});
export type Lot = Infer<typeof lot>;

const publicLot = object({
  productName: "string",
  number: "string",
  use: oneOf(MEAT_USES),
  producedOn: day,
  expiresOn: nullable(day),
  recalled: "boolean",
  processor: { name: "string", address: "string", phone: "string" },
  animals: listOf({
    species: oneOf(SPECIES),
    speciesOther: "string | null",
    capturedOn: day,
    municipality: "string | null",
    method: oneOf(METHODS),
  }),
});
export type PublicLot = Infer<typeof publicLot>;

export const lotsApi = {
  list: route({
    method: "GET",
    path: "/lots",
    roles: STAFF,
    summary: "List lots, newest first. inStock lists those with something on hand, soonest to expire first",
    query: { "search?": text(300), "inStock?": queryFlag, ...pageQuery },
    reply: pageOf(lotSummary),
  }),
  get: route({
    method: "GET",
    path: "/lots/:id",
    roles: STAFF,
    summary: "Read a lot with its animals and shipments",
    reply: lot,
  }),
  create: route({ method: "POST", path: "/lots", roles: STAFF, summary: "Make a lot", body: lotFields, reply: lot }),
  createMany: route({
    method: "POST",
    path: "/lots/batch",
    roles: STAFF,
    summary: "Make several lots, all or none",
    body: { lots: listOf(lotFields, { min: 1, max: 20 }) },
    reply: pageOf(lot),
  }),
  correct: route({
    method: "PUT",
    path: "/lots/:id",
    roles: STAFF,
    summary: "Correct a lot",
    body: { ...lotFields, "revision?": revision },
    reply: lot,
  }),
  delete: route({
    method: "DELETE",
    path: "/lots/:id",
    roles: ADMINS,
    summary: "Delete a lot that has not shipped. confirm is its number",
    query: typedConfirmation,
  }),
  labels: route({
    method: "GET",
    path: "/lots/:id/labels.pdf",
    roles: STAFF,
    summary:
      "Labels on A4 sheets of eight, or on a 62 × 100 mm roll. grams is each pack's weight; the lot's by default",
    query: { paper: oneOf(["a4", "roll"]), "count?": queryInteger(1, 200), "grams?": queryInteger(1, MAX_GRAMS) },
    download: "application/pdf",
  }),
  forShoppers: route({
    method: "GET",
    path: "/public/lots/:publicCode",
    roles: "public",
    summary: "What a label's QR code shows",
    reply: publicLot,
  }),
};

export const lotRefusals = refusals({
  not_butchered: {
    status: 409,
    constraints: ["lot_sources_capture_id_org_id_fkey"],
    en: "Only butchered animals can go into a lot",
    ja: "ロットに使えるのは解体済みの個体だけです",
  },
  repeated_source: {
    status: 422,
    en: "An animal is listed twice in one lot",
    ja: "1つのロットに同じ個体が2回入っています",
  },
  not_enough_meat: { status: 409, en: "Only {leftKg} kg of {code} remain", ja: "{code} の残りは {leftKg} kg です" },
  animal_restricted: {
    status: 409,
    en: "{code} is on hold or condemned, and cannot go into a lot",
    ja: "{code} は保留中か廃棄のため、ロットに使えません",
  },
  pet_food_in_food_lot: {
    status: 409,
    en: "{code} cannot be both pet food and in a lot for food",
    ja: "{code} をペットフード用にしたまま、食用のロットに入れることはできません",
  },
  lot_before_butchering: {
    status: 422,
    en: "A lot cannot be dated before {code} was butchered",
    ja: "加工日は {code} の解体日以降にしてください",
  },
  expires_before_made: {
    status: 422,
    field: "expiresOn",
    constraints: ["lots_expiry"],
    en: "A lot cannot expire before it was made",
    ja: "期限は加工日以降にしてください",
  },
  less_than_shipped: {
    status: 409,
    field: "grams",
    constraints: ["lots_stock"],
    en: "More than this has already been shipped",
    ja: "すでに出荷した重量より少なくはできません",
  },
  pack_heavier_than_lot: {
    status: 422,
    field: "grams",
    en: "A pack cannot weigh more than its lot, which is {weight}",
    ja: "1パックの内容量がロットの重量（{weight}）を超えています",
  },
  label_incomplete: {
    status: 409,
    en: "No label prints without: {missing}",
    ja: "ラベルの印刷には次の入力が必要です：{missing}",
  },
});
