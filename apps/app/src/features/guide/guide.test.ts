import { existsSync, readdirSync, readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { forHunters } from "./for-hunters";
import { forOwners } from "./for-owners";
import { forStaff } from "./for-staff";

const topics = [...forHunters, ...forStaff, ...forOwners];
const source = readdirSync("apps/app/src", { recursive: true })
  .filter((file) => /\.tsx?$/.test(file) && !file.includes("guide"))
  .map((file) => readFileSync(`apps/app/src/${file}`, "utf8"))
  .join();

test("every label that the guide quotes is on a screen", () => {
  const quoted = topics.flatMap(({ en, ja }) => [...en, ...ja].join().match(/(?<=[“「])[^”」]+/g) ?? []);
  expect(quoted.length).toBeGreaterThan(0);
  expect(quoted.filter((label) => !source.includes(`"${label}"`))).toEqual([]);
});

test("both languages have the same steps, and their pictures", () => {
  for (const { en, ja, picture } of topics) {
    expect(ja, en[0]).toHaveLength(en.length);
    for (const language of picture ? ["en", "ja"] : [])
      expect(existsSync(`apps/app/public/guide/${language}/${picture}.webp`), picture).toBe(true);
  }
});
