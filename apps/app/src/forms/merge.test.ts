import { expect, test } from "vitest";
import { mergeEdits } from "./merge";

const base = { revision: 1, weights: { loin: "2.5", thigh: "4.0" } };

test("edits to different fields both survive, on the newer revision", () => {
  const mine = { revision: 1, weights: { loin: "2.5", thigh: "4.5", neck: "" } };
  const theirs = { revision: 2, weights: { loin: "3.0", thigh: "4.0", neck: "1.0" } };
  expect(mergeEdits(base, mine, theirs)).toEqual({ revision: 2, weights: { loin: "3.0", thigh: "4.5", neck: "1.0" } });
});

test("where both changed or I cleared a field, mine is offered", () => {
  const mine = { revision: 1, weights: { loin: "2.6", thigh: "" } };
  const theirs = { revision: 2, weights: { loin: "3.0", thigh: "4.0" } };
  expect(mergeEdits(base, mine, theirs).weights).toEqual({ loin: "2.6", thigh: "" });
});

test("a record that is edited as a list of one is merged field by field", () => {
  const lot = (productName, expiresOn) => ({ lots: [{ productName, expiresOn }] });
  expect(mergeEdits(lot("Lion", ""), lot("Loin", ""), lot("Lion", "2027-06-01"))).toEqual(lot("Loin", "2027-06-01"));
});
