import { expect, test } from "vitest";
import { describeChange } from "./describe";

const capture = {
  code: "5V3D5H7XK7F5",
  species: "deer",
  captured_at: "2026-12-10T06:30:00+09:00",
  place_name: "架空の沢",
  lat: 35.2,
  lng: 134.82600000000002,
  method: "trap",
  sex: "female",
};
const describeAdding = (table, after) =>
  describeChange({ table, action: "insert", user: null, before: null, after, names: {} }, "en");

test("a new capture is told by its gist, and its position to the metre", () => {
  const { gist, values } = describeAdding("captures", capture);
  expect(gist.map(({ value }) => value)).toEqual(["Deer", "10 Dec 2026 06:30", "架空の沢"]);
  expect(values).toContainEqual({ label: "Longitude", value: "134.82600" });
});

test("a record of few values is told whole", () => {
  expect(describeAdding("unit_prices", { yen_per_kg: 3000 })).toEqual({
    sentence: "The system added the price",
    values: [{ label: "Price per kg", value: "¥3,000" }],
  });
});
