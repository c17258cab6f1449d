import { ADMINS, STAFF } from "@game-meat/domain/roles";
import { capture } from "./capture-record";
import { route } from "./core/route";
import { grams, gramsOrZero, id, listOf, pastInstant, revision, typedConfirmation } from "./core/shapes";

export const butcheringApi = {
  save: route({
    method: "PUT",
    path: "/captures/:id/butchering",
    roles: STAFF,
    summary: "Record an animal's butchered weights and loss, or correct them",
    body: {
      parts: listOf({ partTypeId: id, grams }, { min: 1, max: 100 }),
      lossGrams: gramsOrZero,
      "doneAt?": pastInstant,
      "revision?": revision,
    },
    reply: capture,
  }),
  delete: route({
    method: "DELETE",
    path: "/captures/:id/butchering",
    roles: ADMINS,
    summary: "Delete a butchering, which returns the capture to graded. confirm is the capture's code",
    query: typedConfirmation,
    reply: capture,
  }),
};
