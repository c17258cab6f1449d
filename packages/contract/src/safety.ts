import { STAFF } from "@game-meat/domain/roles";
import { RESULT_NAMES, TEST_NAMES } from "@game-meat/domain/safety";
import { capture, captureSummary } from "./capture-record";
import { refusals } from "./core/refusal";
import { route } from "./core/route";
import { filledText, grams, type Infer, integer, keyOf, listOf, object, text } from "./core/shapes";
import { lot } from "./lots";
import { MAX_ADJUSTMENT_YEN } from "./purchases";

const reason = filledText(300);
const deduction = integer(0, MAX_ADJUSTMENT_YEN);

const recall = object({
  /** The animal in question, or all of the lot's. */
  origins: listOf(captureSummary),
  /** Every lot that holds any of them. */
  lots: listOf(lot),
  /** Others that were butchered on one of the same days. */
  sameDay: listOf(captureSummary),
});
export type Recall = Infer<typeof recall>;

export const safetyApi = {
  refuse: route({
    method: "POST",
    path: "/captures/:id/refusals",
    roles: STAFF,
    summary: "Refuse an animal at the door, and tell its hunter why",
    body: { reason },
    reply: capture,
  }),
  hold: route({
    method: "POST",
    path: "/captures/:id/holds",
    roles: STAFF,
    summary: "Hold an animal for a test. It enters no lot, and lots that hold it do not ship",
    body: { reason, "test?": keyOf(TEST_NAMES) },
    reply: capture,
  }),
  condemn: route({
    method: "POST",
    path: "/captures/:id/condemnations",
    roles: STAFF,
    summary: "Condemn an animal, or with grams a part of it. deductYen comes off its price, before tax",
    body: { reason, "grams?": grams, "deductYen?": deduction },
    reply: capture,
  }),
  close: route({
    method: "POST",
    path: "/restrictions/:id/close",
    roles: STAFF,
    summary:
      "Reverse a refusal, end a hold or (administrators) withdraw a condemnation. A positive result condemns the animal",
    body: {
      "result?": keyOf(RESULT_NAMES),
      "note?": text(300),
      "condemn?": "boolean",
      "deductYen?": deduction,
    },
    reply: capture,
  }),
  recall: route({
    method: "GET",
    path: "/recalls/:id",
    roles: STAFF,
    summary: "All that a recall from this animal or lot would reach",
    reply: recall,
  }),
  recallPdf: route({
    method: "GET",
    path: "/recalls/:id/list.pdf",
    roles: STAFF,
    summary: "The same, to print",
    download: "application/pdf",
  }),
  holdRecalled: route({
    method: "POST",
    path: "/recalls/:id/holds",
    roles: STAFF,
    summary: "Hold all of its animals, and mark the affected lots as recalled on their public pages",
    body: { reason },
    reply: recall,
  }),
  hygienePdf: route({
    method: "GET",
    path: "/captures/:id/hygiene.pdf",
    roles: STAFF,
    summary: "An animal's hygiene record on one page",
    download: "application/pdf",
  }),
  tagPdf: route({
    method: "GET",
    path: "/captures/:id/tag.pdf",
    roles: STAFF,
    summary: "A received animal's tag, 62 × 100 mm",
    download: "application/pdf",
  }),
};

export const safetyRefusals = refusals({
  already_closed: { status: 409, en: "Somebody has already closed this", ja: "すでに解除されています" },
  heavier_than_carcass: {
    status: 422,
    field: "grams",
    en: "The whole carcass weighs only {weight}",
    ja: "と体重量（{weight}）を超えています",
  },
  animal_condemned: { status: 409, en: "This animal is condemned", ja: "この個体は廃棄になっています" },
});
