import { ADMINS, STAFF } from "@game-meat/domain/roles";
import { refusals } from "./core/refusal";
import { route } from "./core/route";
import { filledText, grams, object, pageOf, pastDay, revision, text, typedConfirmation } from "./core/shapes";
import { lot } from "./lots";

const shipmentFields = object({ buyerName: filledText(100), "buyerContact?": text(200), shippedOn: pastDay, grams });

export const shipmentsApi = {
  create: route({
    method: "POST",
    path: "/lots/:id/shipments",
    roles: STAFF,
    summary: "Ship part or all of a lot",
    body: shipmentFields,
    reply: lot,
  }),
  correct: route({
    method: "PUT",
    path: "/shipments/:id",
    roles: STAFF,
    summary: "Correct a shipment",
    body: { ...shipmentFields, "revision?": revision },
    reply: lot,
  }),
  delete: route({
    method: "DELETE",
    path: "/shipments/:id",
    roles: ADMINS,
    summary: "Delete a shipment. confirm is its lot's number",
    query: typedConfirmation,
    reply: lot,
  }),
  buyers: route({
    method: "GET",
    path: "/buyers",
    roles: STAFF,
    summary: "Recent buyers with their latest contact details",
    reply: pageOf({ buyerName: "string", buyerContact: "string" }),
  }),
};

export const shipmentRefusals = refusals({
  not_enough_stock: {
    status: 409,
    field: "grams",
    en: "Only {leftKg} kg of this lot remain",
    ja: "このロットの残りは {leftKg} kg です",
  },
  lot_stopped: {
    status: 409,
    en: "An animal in this lot is on hold or condemned, so it cannot ship",
    ja: "保留中か廃棄の個体を含むため、このロットは出荷できません",
  },
  shipped_before_made: {
    status: 422,
    field: "shippedOn",
    en: "A lot cannot ship before it was made",
    ja: "出荷日は加工日以降にしてください",
  },
});
