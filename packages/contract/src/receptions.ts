import { ADMINS, STAFF } from "@game-meat/domain/roles";
import { MAX_GRAMS } from "@game-meat/domain/units";
import { capture } from "./captures";
import { refusals } from "./core/refusal";
import { route } from "./core/route";
import { code, grams, instant, nullable, object, pastInstant, queryInteger, revision, text, yen } from "./core/shapes";

const receptionFields = object({ receivedAt: pastInstant, carcassGrams: grams, "tempNote?": text(500) });

export const receptionsApi = {
  lookUp: route({
    method: "GET",
    path: "/receptions/lookup",
    roles: STAFF,
    summary: "Find the capture of a scanned or typed code, at any stage",
    query: { code },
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
    query: { confirm: text(200) },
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
  already_received: { status: 409, en: "This animal was already received", ja: "この個体はすでに受入済みです" },
});
