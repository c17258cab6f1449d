// Generated from the contract and the database's catalogue, so that a new route or table cannot be missed.
import { api } from "@game-meat/contract/api";
import { allows } from "@game-meat/contract/core/route";
import { describe, expect } from "vitest";
import { clientOf } from "../../../../testing/client";
import { examples, furnish } from "../../../../testing/examples";
import { createProcessor } from "../../../../testing/processor";
import { test as base } from "../../../../testing/server";
import { listen } from "../../../../testing/socket";
import { storedTables } from "../archive/catalogue";

const test = base.extend({
  cast: [
    async ({ server }, use) => {
      const [p, rival] = await Promise.all([1, 2].map(async () => furnish(await createProcessor(server))));
      const neighbour = await p.addPerson("hunter");
      const outsiders = [neighbour, rival.hunter, rival.staff, rival.admin];
      const sockets = await Promise.all(outsiders.map((person) => listen(server.url, person)));
      const tables = (await server.services.asOwner(storedTables)).filter(({ columns }) => columns.includes("org_id"));
      const rowsOf = (where) =>
        server.services.asOwner(async (tx) => {
          const each = tables.map(
            ({ name }) => `select '${name}' as name, to_jsonb(t) as row from ${name} t where org_id = $1`,
          );
          return [
            ...(await tx.unsafe(
              `select name, row::text from (${each.join(" union all ")}) rows where ${where} order by 1, 2`,
              [p.orgId],
            )),
          ];
        });
      await use({ p, neighbour, outsiders, sockets, tables, rowsOf });
      for (const socket of sockets) socket.close();
    },
    { scope: "file" },
  ],
});

const UUIDS = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** What the processor's other hunters may not know of. All of them share its prices. */
const isPrivate = (name) => !/^(ranks|part_types|price_versions|unit_prices|tax_rates|change_log)$/.test(name);

async function secretsFrom(person, { p, neighbour, rowsOf }) {
  const rows = await rowsOf("name <> 'change_log' and row ? 'id'");
  const ids = rows.filter(({ name }) => person !== neighbour || isPrivate(name)).map(({ row }) => JSON.parse(row).id);
  return new Set([...ids, ...(person === neighbour ? [] : [p.orgId])].filter((id) => id !== neighbour.id));
}

describe.for(examples)("$name", ({ route, inputFor }) => {
  test("serves its own people, and nobody else", async ({ server, cast }) => {
    const { p, outsiders } = cast;
    const own = [p.hunter, p.staff, p.admin];
    const allowed = own.filter(({ role }) => allows(route, role));
    const input = await inputFor(p, allowed[0]);
    // Whatever changes in a business table is logged, so the log stands for them all.
    const traces = () =>
      server.services.asOwner(
        (tx) => tx`
          select (select max(id) from change_log where org_id = ${p.orgId}) as log,
            (select count(*) filter (where read) || '/' || count(*) from notifications where org_id = ${p.orgId}) as notices,
            (select array_agg(id order by id) from invites where org_id = ${p.orgId}) as invites`,
      );
    const before = await traces();

    await expect(clientOf(server.url)(route, input)).rejects.toMatchObject({ status: 401 });
    for (const person of [...own, ...outsiders].filter(({ role }) => !allows(route, role)))
      await expect(person.call(route, input)).rejects.toMatchObject({ status: 403 });

    for (const person of outsiders.filter(({ role }) => allows(route, role))) {
      const reply = await person.call(route, input).catch((refusal) => refusal);
      if (reply instanceof Error) expect(reply.status).toBeLessThan(500);
      // Files and sums show no ids, so whatever is asked about a named record must come back empty.
      else if (reply && JSON.stringify(input).match(UUIDS)) expect(reply).toMatchObject({ items: [] });
      const secrets = await secretsFrom(person, cast);
      const shown = (Buffer.isBuffer(reply) ? reply.toString() : JSON.stringify(reply ?? "")).match(UUIDS) ?? [];
      expect(shown.filter((id) => secrets.has(id))).toEqual([]);
    }
    expect(await traces()).toEqual(before);

    for (const person of allowed) await person.call(route, await inputFor(p, person));
  });
});

test("the routes that need no sign-in, and so are not among those, are the intended ones", ({ cast }) => {
  const open = Object.values(api)
    .flatMap(Object.values)
    .filter(({ roles }) => roles === "public");
  expect(open.map(({ path }) => path).sort()).toEqual([
    ...["/applications", "/auth/accept-invite", "/auth/read-invite", "/auth/refresh", "/auth/set-up", "/auth/sign-in"],
    ...["/auth/sign-out", "/demo/people", "/demo/sign-in", "/error-reports", "/files/:folder/:name", "/health"],
    ...["/map/tiles/:z/:x/:y", "/openapi.json", "/public/lots/:publicCode", "/ready"],
  ]);
  const callers = 1 + 3 + cast.outsiders.length;
  console.info(
    `${examples.length} routes × ${callers} callers, ${open.length} open routes, ${cast.tables.length} tables`,
  );
});

test("no outsider's socket heard of any of that", async ({ cast }) => {
  for (const [at, person] of cast.outsiders.entries()) {
    const secrets = await secretsFrom(person, cast);
    const { events } = cast.sockets[at];
    expect(events).toContainEqual({ type: "ready" });
    const isForAllHunters = ({ table }) => table === "transfer_files" && person === cast.neighbour;
    const overheard = events.filter(({ id, captureId }) => secrets.has(id) || secrets.has(captureId));
    expect(overheard.filter((event) => !isForAllHunters(event))).toEqual([]);
  }
});

test("the change log shows all of that, page by page", async ({ cast: { p, tables } }) => {
  const logged = new Set();
  for (let cursor; cursor !== null; ) {
    const { items, nextCursor } = await p.admin.call(api.changeLog.list, { query: { cursor, limit: 200 } });
    for (const { table } of items) logged.add(table);
    cursor = nextCursor;
  }
  const unlogged = tables.map(({ name }) => name).filter((name) => !logged.has(name));
  expect(unlogged).toEqual(["change_log", "counters", "delivery_figures", "invites", "notifications"]);
});

test("by direct SQL, no outsider reads, changes, deletes or adds to any table's rows", async ({ server, cast }) => {
  const { p, neighbour, outsiders, tables, rowsOf } = cast;
  const before = await rowsOf("true");
  const refused = (error) => (/^(42501|23|GM000)/.test(error.code) ? [] : Promise.reject(error));

  for (const { name, columns } of tables)
    for (const person of outsiders.filter((each) => each !== neighbour || isPrivate(name))) {
      const owner = person === neighbour && columns.find((column) => /^(hunter_id|user_id|uploaded_by)$/.test(column));
      const [column, id] = owner ? [owner, p.hunter.id] : ["org_id", p.orgId];
      const model = before.find((each) => each.name === name && JSON.parse(each.row)[column] === id);
      if (!owner) expect(model, `the examples leave no row in ${name}`).toBeDefined();
      const attempt = (statement, ...values) =>
        server.sqlAs(person, (sql) => sql.unsafe(statement, values)).catch(refused);
      const granted = (privilege) =>
        attempt(
          `select string_agg(quote_ident(each), ',') as list from unnest($1::text[]) each
           where has_column_privilege('${name}', each, '${privilege}') and each not in ('id', 'saved_order')`,
          columns,
        );
      const theirs = `${column} = '${id}'${name === "users" ? ` and id <> '${person.id}'` : ""}`;

      expect.soft(await attempt(`select from ${name} where ${theirs}`), `${name} as ${person.role}`).toHaveLength(0);
      expect.soft(await attempt(`delete from ${name} where ${theirs} returning 1`), name).toHaveLength(0);
      const [[{ list: updatable }], [{ list: insertable }]] = [await granted("update"), await granted("insert")];
      if (updatable)
        expect
          .soft(
            await attempt(`update ${name} set (${updatable}) = row(${updatable}) where ${theirs} returning 1`),
            name,
          )
          .toHaveLength(0);
      if (insertable && model)
        await attempt(
          `insert into ${name} (${insertable}) select ${insertable} from json_populate_record(null::${name}, $1::text::json)`,
          model.row,
        );
    }
  expect(await rowsOf("true")).toEqual(before);
});

test("every table has row security, and every business table a log trigger", async ({ server }) => {
  const tables = await server.services.asOwner(
    (tx) => tx`
      select relname as name, relrowsecurity as secured,
        exists (select from pg_trigger where tgrelid = c.oid and tgname = 'record_change') as logged
      from pg_class c where relnamespace = 'public'::regnamespace and relkind = 'r' order by 1`,
  );
  const without = (feature) => tables.filter((table) => !table[feature]).map(({ name }) => name);
  expect(without("secured")).toEqual(["migrations"]);
  expect(without("logged")).toEqual([
    ...["applications", "attempts", "change_log", "counters", "delivery_figures", "idempotency_keys", "invites"],
    ...["migrations", "notifications", "passwords", "refresh_tokens", "server_secret", "sessions", "sign_in_names"],
  ]);
});
