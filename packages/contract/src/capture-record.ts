// An animal with its stages, as every route that touches one replies.
import { AGE_CLASSES, MEAT_USES, METHODS, PURPOSE_NAMES, SEXES, SPECIES, STATUSES } from "@game-meat/domain/animals";
import { type Hygiene, QUESTIONS } from "@game-meat/domain/hygiene";
import {
  CONDITION_NAMES,
  INSPECTION_NAMES,
  RESTRICTION_NAMES,
  RESULT_NAMES,
  TEST_NAMES,
} from "@game-meat/domain/safety";
import {
  filledText,
  grams,
  gramsOrZero,
  type Infer,
  id,
  instant,
  keyOf,
  listOf,
  nullable,
  object,
  oneOf,
  pastInstant,
  person,
  revision,
  rule,
  signedYen,
  totalGrams,
  yen,
  yielding,
} from "./core/shapes";

export const hygiene = yielding<Hygiene>(
  rule(
    Object.fromEntries(
      QUESTIONS.map(([key, { answers }]) => [
        `${key}?`,
        answers === "text" ? filledText(50) : answers === "instant" ? pastInstant : keyOf(answers),
      ]),
    ),
    // A list would pass for an object with no answers.
    (answers) => !Array.isArray(answers),
    { en: "Must be an object", ja: "入力内容が正しくありません" },
  ),
);

const receptionSummary = object({
  id,
  revision,
  receivedAt: instant,
  carcassGrams: grams,
  tagNumber: "number.integer",
});
const purchaseSummary = object({ id, revision, subtotalYen: yen, taxYen: yen, totalYen: yen });
const butcheringSummary = object({ id, revision, yieldPct: "number", leftGrams: totalGrams });

/** A row of a list. A stage that the animal has not reached is null. */
export const captureSummary = object({
  id,
  code: "string",
  status: oneOf(STATUSES),
  condition: nullable(keyOf(CONDITION_NAMES)),
  species: oneOf(SPECIES),
  speciesOther: "string | null",
  capturedAt: instant,
  placeName: "string",
  meshCode: "string | null",
  hunter: person,
  reception: nullable(receptionSummary),
  purchase: nullable(purchaseSummary),
  butchering: nullable(butcheringSummary),
});
export type CaptureSummary = Infer<typeof captureSummary>;

const purchase = object({
  ...purchaseSummary,
  rankId: id,
  rankName: "string",
  use: oneOf(MEAT_USES),
  priceVersionId: id,
  taxPercent: "number.integer",
  gradedAt: instant,
  gradedBy: "string",
  parts: listOf({ partTypeId: id, name: "string", wholeCarcass: "boolean", grams, yenPerKg: yen, lineYen: yen }),
  adjustments: listOf({ label: "string", yen: signedYen }),
});
export type Purchase = Infer<typeof purchase>;

const restriction = object({
  id,
  kind: keyOf(RESTRICTION_NAMES),
  reason: "string",
  test: nullable(keyOf(TEST_NAMES)),
  /** Null for the whole animal. */
  grams: nullable(grams),
  result: nullable(keyOf(RESULT_NAMES)),
  closingNote: "string",
  placedAt: instant,
  placedBy: "string",
  closedAt: nullable(instant),
  closedBy: "string | null",
});
export type Restriction = Infer<typeof restriction>;

export const capture = object({
  ...captureSummary,
  revision,
  lat: "number | null",
  lng: "number | null",
  method: oneOf(METHODS),
  sex: oneOf(SEXES),
  ageClass: oneOf(AGE_CLASSES),
  estimatedGrams: nullable(grams),
  notes: "string",
  photoIds: listOf(id),
  municipality: "string | null",
  purpose: nullable(keyOf(PURPOSE_NAMES)),
  meshOverride: "string | null",
  hygiene,
  restrictions: listOf(restriction),
  hunter: { ...person, phone: "string | null" },
  reception: nullable({
    ...receptionSummary,
    tempNote: "string",
    temperatureTenths: "number | null",
    inspection: nullable(keyOf(INSPECTION_NAMES)),
    receivedBy: "string",
  }),
  purchase: nullable(purchase),
  butchering: nullable({
    ...butcheringSummary,
    doneAt: instant,
    doneBy: "string",
    meatGrams: totalGrams,
    lossGrams: gramsOrZero,
    usedGrams: totalGrams,
    parts: listOf({ partTypeId: id, name: "string", grams }),
  }),
});
export type Capture = Infer<typeof capture>;
