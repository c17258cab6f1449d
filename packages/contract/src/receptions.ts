import { ADMINS, STAFF } from "@game-meat/domain/roles";
import { INSPECTION_NAMES } from "@game-meat/domain/safety";
import { MAX_GRAMS } from "@game-meat/domain/units";
import { capture, captureSummary } from "./capture-record";
import { refusals } from "./core/refusal";
import { route } from "./core/route";
import {
  code,
  grams,
  id,
  instant,
  integer,
  keyOf,
  nullable,
  object,
  pageOf,
  pastInstant,
  queryInteger,
  revision,
  text,
  typedConfirmation,
  yen,
} from "./core/shapes";

const receptionFields = object({
  receivedAt: pastInstant,
  carcassGrams: grams,
  "tempNote?": text(500),
  "temperatureTenths?": nullable(integer(-999, 999)),
  "inspection?": nullable(keyOf(INSPECTION_NAMES)),
});

export const receptionsApi = {
  lookUp: route({
    method: "GET",
    path: "/receptions/lookup",
    roles: STAFF,
    summary: "Find the capture of a scanned or typed code, at any stage",
    query: { code },
    reply: capture,
  }),
  byTag: route({
    method: "GET",
    path: "/receptions/tag",
    roles: STAFF,
    summary: "Find the capture of a tag's number",
    query: { number: queryInteger(0, 9_999_999) },
    reply: capture,
  }),
  create: route({
    method: "POST",
    path: "/receptions",
    roles: STAFF,
    summary: "Receive an animal, and notify its hunter",
    body: { code, ...receptionFields },
    reply: capture,
  }),
  duplicates: route({
    method: "GET",
    path: "/captures/:id/duplicates",
    roles: STAFF,
    summary:
      "Pairs with this capture in which a hunter's undelivered record looks like one that staff entered and received",
    reply: pageOf({ own: captureSummary, walkIn: captureSummary }),
  }),
  merge: route({
    method: "POST",
    path: "/captures/:id/merge",
    roles: STAFF,
    summary: "Fold such a hunter's record into the walk-in one, which takes over what the hunter wrote",
    body: { walkInId: id },
    reply: capture,
  }),
  quote: route({
    method: "GET",
    path: "/captures/:id/reception/quote",
    roles: STAFF,
    summary: "The total that a correction of the reception would lead to; null if the animal is not graded",
    query: { receivedAt: instant, carcassGrams: queryInteger(1, MAX_GRAMS) },
    reply: { totalYen: nullable(yen) },
  }),
  correct: route({
    method: "PUT",
    path: "/captures/:id/reception",
    roles: STAFF,
    summary: "Correct a reception, and with it the purchase that depends on its day or weight",
    body: { ...receptionFields, "revision?": revision, "expectedTotalYen?": yen },
    reply: capture,
  }),
  delete: route({
    method: "DELETE",
    path: "/captures/:id/reception",
    roles: ADMINS,
    summary: "Delete a reception, which returns the capture to registered. confirm is the capture's code",
    query: typedConfirmation,
    reply: capture,
  }),
};

export const receptionRefusals = refusals({
  unknown_code: {
    status: 404,
    field: "code",
    en: "Unknown code. Check it with the hunter",
    ja: "この個体番号は登録されていません。捕獲者に確認してください",
  },
  other_processor: {
    status: 404,
    field: "code",
    en: "This code belongs to another processor",
    ja: "ほかの処理施設の個体番号です",
  },
  animal_refused: {
    status: 409,
    en: "This animal was refused. Reverse the refusal first",
    ja: "この個体は受入不可になっています。先に受入不可を取り消してください",
  },
  not_duplicates: {
    status: 409,
    en: "These two records are no longer a pair that can be merged",
    ja: "この2件は、まとめられる状態ではなくなりました",
  },
  already_received: { status: 409, en: "This animal was already received", ja: "この個体はすでに受入済みです" },
});
