import { AGE_CLASSES, METHODS, PURPOSE_NAMES, SEXES, SPECIES, STATUSES } from "@game-meat/domain/animals";
import { EVERYONE } from "@game-meat/domain/roles";
import { CONDITION_NAMES } from "@game-meat/domain/safety";
import { capture, captureSummary, hygiene } from "./capture-record";
import { refusals } from "./core/refusal";
import { route } from "./core/route";
import {
  code,
  day,
  filledText,
  grams,
  type Infer,
  id,
  keyOf,
  listOf,
  month,
  nullable,
  object,
  oneOf,
  pageOf,
  pageQuery,
  partial,
  pastInstant,
  queryFlag,
  revision,
  text,
} from "./core/shapes";

export const MAX_PHOTOS = 3;

const captureFields = object({
  species: oneOf(SPECIES),
  "speciesOther?": nullable(filledText(50)),
  capturedAt: pastInstant,
  /** May be empty where there is a position. */
  placeName: text(200),
  "lat?": "-90 <= number <= 90 | null",
  "lng?": "-180 <= number <= 180 | null",
  method: oneOf(METHODS),
  sex: oneOf(SEXES),
  ageClass: oneOf(AGE_CLASSES),
  "estimatedGrams?": nullable(grams),
  "notes?": text(2000),
  "municipality?": nullable(filledText(50)),
  "purpose?": nullable(keyOf(PURPOSE_NAMES)),
  /** Replaces the mesh code that the position gives. */
  "meshOverride?": nullable(filledText(20)),
  "hygiene?": hygiene,
  "photoIds?": listOf(id, { max: MAX_PHOTOS }),
});

const habits = object({
  places: listOf({ placeName: "string", lat: capture.lat, lng: capture.lng }),
  last: nullable({
    species: capture.species,
    speciesOther: capture.speciesOther,
    method: capture.method,
    municipality: capture.municipality,
    purpose: capture.purpose,
  }),
  /** The latest hygiene record that has any answer. */
  hygiene,
});
export type Habits = Infer<typeof habits>;

export const capturesApi = {
  list: route({
    method: "GET",
    path: "/captures",
    roles: EVERYONE,
    summary:
      "List captures, newest first; hunters see their own. month is of the capture, receivedFrom and receivedTo of the reception",
    query: {
      "status?": oneOf(STATUSES),
      "species?": oneOf(SPECIES),
      "month?": month,
      "hunterId?": id,
      "rankId?": id,
      "condition?": keyOf(CONDITION_NAMES),
      /** Only animals that can feed a lot. */
      "inStock?": queryFlag,
      "search?": text(100),
      "receivedFrom?": day,
      "receivedTo?": day,
      ...pageQuery,
    },
    reply: pageOf(captureSummary),
  }),
  get: route({
    method: "GET",
    path: "/captures/:id",
    roles: EVERYONE,
    summary: "Read a capture with all of its stages",
    reply: capture,
  }),
  habits: route({
    method: "GET",
    path: "/users/:id/habits",
    roles: EVERYONE,
    summary: "A hunter's usual places and last answers, for their next capture to start from",
    reply: habits,
  }),
  create: route({
    method: "POST",
    path: "/captures",
    roles: EVERYONE,
    summary: "Record a capture. Staff name the hunter; the server makes the code if none is given",
    body: { ...captureFields, "hunterId?": id, "code?": code },
    reply: capture,
  }),
  update: route({
    method: "PATCH",
    path: "/captures/:id",
    roles: EVERYONE,
    summary: "Correct a capture; hunters only while it is registered",
    body: { ...partial(captureFields), "revision?": revision },
    reply: capture,
  }),
  delete: route({
    method: "DELETE",
    path: "/captures/:id",
    roles: ["hunter", "admin"],
    summary: "Delete a capture that is still registered. An administrator confirms with its code",
    query: { "confirm?": text(200) },
  }),
};

export const captureRefusals = refusals({
  capture_locked: {
    status: 409,
    en: "The processor has this animal now, so only they can change it",
    ja: "この個体は処理施設が扱っているため、変更は処理施設に依頼してください",
  },
  unknown_hunter: {
    status: 422,
    field: "hunterId",
    constraints: ["captures_hunter"],
    en: "Choose one of this processor's hunters",
    ja: "この処理施設の捕獲者を選んでください",
  },
  code_taken: {
    status: 409,
    constraints: ["captures_code_key"],
    en: "Another animal has this code",
    ja: "この個体番号はすでに使われています",
  },
  species_unnamed: {
    status: 422,
    field: "speciesOther",
    constraints: ["captures_species_named"],
    en: "Name the animal",
    ja: "動物の種類を入力してください",
  },
  place_missing: {
    status: 422,
    field: "placeName",
    constraints: ["captures_place_given"],
    en: "Name the place, or give its position",
    ja: "場所の名前を入力するか、位置を指定してください",
  },
  half_a_position: {
    status: 422,
    field: "lat",
    constraints: ["captures_position_whole"],
    en: "Give both latitude and longitude, or neither",
    ja: "緯度と経度は両方を指定してください",
  },
  unknown_photo: {
    status: 422,
    field: "photoIds",
    en: "A photo is missing. Add it again",
    ja: "写真が見つかりません。もう一度追加してください",
  },
  species_fixed: {
    status: 409,
    field: "species",
    en: "The animal was graded as this species. An administrator must delete the purchase first",
    ja: "この獣種で格付け済みです。先に管理者が買取を削除してください",
  },
  stage_out_of_order: {
    status: 422,
    en: "The times are out of order: capture, reception, grading and butchering must follow one another",
    ja: "日時の順序が正しくありません。捕獲、受入、格付け、解体の順にしてください",
  },
  stage_not_reached: {
    status: 409,
    en: "The stage before this one is not done yet",
    ja: "前の工程がまだ終わっていません",
  },
  stage_in_use: {
    status: 409,
    en: "Delete these first: {obstacles}",
    ja: "先に次の記録を削除してください：{obstacles}",
  },
});
