import { changeLogApi } from "@game-meat/contract/change-log";
import { describeChange } from "@game-meat/domain/change-log/describe";
import { COLUMNS, TABLES } from "@game-meat/domain/change-log/vocabulary";
import { formatCode } from "@game-meat/domain/codes";
import { expect } from "vitest";
import { test } from "../../../../../testing/server";

test("a correction reads as a sentence with old and new values", async ({ p }) => {
  const { id, code } = await p.grade(await p.graded(), { parts: p.parts(3000, 4000) });
  const { items } = await p.admin.call(changeLogApi.list, { query: { recordId: id, userId: p.staff.id, limit: 2 } });
  expect(describeChange(items[0], "en")).toEqual({
    sentence: `見本 花子 changed the purchased part “${formatCode(code)} Loin”`,
    values: [
      { label: "Weight", was: "2.5 kg", value: "3.0 kg" },
      { label: "Amount", was: "¥7,500", value: "¥9,000" },
    ],
  });
  expect(describeChange(items[1], "ja").values).toContainEqual({ label: "合計", was: "¥14,580", value: "¥16,200" });
});

test("the log is one organization's, filters by day, and holds no secret", async ({ p, server }) => {
  const rows = await server.sqlAs(p.admin, (sql) => sql`select org_id, after::text from change_log`);
  expect(new Set(rows.map(({ orgId }) => orgId))).toEqual(new Set([p.orgId]));
  expect(JSON.stringify(rows)).not.toMatch(/argon2|hash|token/);
  expect((await p.admin.call(changeLogApi.list, { query: { to: "2026-01-01" } })).items).toEqual([]);
});

const BOOKKEEPING = [
  "id",
  "org_id",
  "content",
  "payment_id",
  "version_id",
  "purchase_id",
  "revision",
  "created_at",
  "updated_at",
  "saved_order",
  "public_code",
];
const DERIVED = [
  "received_on",
  "left_grams",
  "mesh_override",
  "from_stock",
  "placed_at",
  "qualified",
  "first_day",
  "last_day",
  "issued_at",
  "confirmed_at",
];

/** What would add nothing to the sentence, which already tells who did it and when. */
const isUnspoken = (name: string) => /_(by|key)$/.test(name) || [...BOOKKEEPING, ...DERIVED].includes(name);

test("every logged table and column has words", async ({ server }) => {
  const logged = await server.services.pool`
    select t.tgrelid::regclass::text as table, a.attname as column
    from pg_trigger t join pg_attribute a on a.attrelid = t.tgrelid and a.attnum > 0 and not a.attisdropped
    where t.tgname = 'record_change'`;
  expect(logged.length).toBeGreaterThan(100);
  expect(
    logged
      .filter(({ table, column }) => !TABLES[table] || !(COLUMNS[column] || isUnspoken(column)))
      .map((each) => Object.values(each).join(".")),
  ).toEqual([]);
});
