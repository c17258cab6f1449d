import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { openSync } from "node:fs";
import { connect, createServer } from "node:net";
import { api } from "@game-meat/contract/api";
import postgres from "postgres";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { clientOf } from "../testing/client";
import { smallPhoto } from "../testing/examples";
import { createDatabase, startPostgres } from "../testing/postgres";
import { createProcessor, DEER, PASSWORD } from "../testing/processor";
import { CLI, startProduct } from "../testing/product";
import { startSeaweed } from "../testing/seaweed";
import { listen } from "../testing/socket";
import { freePort, waitFor } from "../testing/wait";

const [cluster, s3] = await Promise.all([startPostgres(), startSeaweed()]);
let store = "up";
const cable = createServer((near) => {
  const far = connect(new URL(s3.variables.S3_ENDPOINT).port, "127.0.0.1");
  near.on("data", (bytes) => {
    if (store === "up") far.write(bytes);
    else if (store === "down") near.destroy();
    else near.end("HTTP/1.1 507 Insufficient Storage\r\ncontent-length: 0\r\nconnection: close\r\n\r\n");
  });
  far.pipe(near);
  for (const end of [near, far]) end.on("error", () => near.destroy()).on("close", () => far.destroy());
}).listen(0, "127.0.0.1");
await once(cable, "listening");

const variables = {
  ...s3.variables,
  S3_ENDPOINT: `http://127.0.0.1:${cable.address().port}`,
  DATABASE_URL: await createDatabase(cluster.superuserUrl),
};
const product = await startProduct({ variables });
const p = await createProcessor(product);
afterAll(async () => {
  await product.stop();
  cable.close();
  await Promise.all([cluster.stop(), s3.stop()]);
});

const UNAVAILABLE = { status: 503, code: "service_unavailable" };

test("while Postgres is down the answer is clear, and saves and live events return by themselves", async () => {
  const statusOf = async (path) => (await fetch(`${product.url}/api/${path}`)).status;
  const before = await listen(product.url, p.hunter);
  before.events.length = 0;
  await cluster.whileDown(async () => {
    await expect(p.registered()).rejects.toMatchObject(UNAVAILABLE);
    expect([await statusOf("health"), await statusOf("ready")]).toEqual([200, 503]);
  });
  await waitFor(() => p.registered(), 30_000);
  expect(await statusOf("ready")).toBe(204);
  // A socket is never left deaf. Told `ready` again or to connect anew, the app fetches whatever it missed.
  const closing = await Promise.race([before.hears({ type: "ready" }), before.closed]);
  expect([undefined, { code: 1013, reason: "service_unavailable" }]).toContainEqual(closing);
  const socket = closing ? await listen(product.url, p.hunter) : before;
  await socket.hears({ table: "purchases", captureId: (await p.graded()).id });
  socket.close();
});

test.for([
  ["down", UNAVAILABLE],
  ["full", { status: 507, code: "storage_full" }],
])("while the file store is %s a photo is refused, and records are still saved", async ([state, refusal]) => {
  const photo = { params: { id: randomUUID() }, body: await smallPhoto() };
  store = state;
  await expect(p.hunter.call(api.photos.upload, photo)).rejects.toMatchObject(refusal);
  expect((await p.graded()).status).toBe("graded");
  store = "up";
  await p.hunter.call(api.photos.upload, photo);
  expect(await product.cli("check")).toContain("All records and files hold");
});

test("the log is JSON, and has no secret, position or search in it, even when a save fails", async () => {
  const own = { ...variables, LOG_LEVEL: "debug", DATABASE_URL: await createDatabase(cluster.superuserUrl) };
  const server = await startProduct({ variables: own });
  onTestFinished(() => server.stop());
  const { hunter, admin, registered } = await createProcessor(server);
  const site = { lat: 35.654321, lng: 134.123456, placeName: "秘密の沢" };
  await registered(site);
  await hunter.call(api.captures.list, { query: { search: "hidden-valley" } });
  const { tileUrl } = await hunter.call(api.map.source);
  await fetch(server.url + tileUrl.replace("{z}/{x}/{y}", "15/28591/12903"));
  const { invite } = await admin.call(api.users.create, {
    body: { role: "staff", displayName: "見本", loginId: "new" },
  });
  await fetch(`${server.url}/invite/${invite.code}`);

  const sql = postgres(own.DATABASE_URL, { max: 1 });
  await sql`create function fault() returns trigger language plpgsql as $$ begin raise 'cannot save %', new; end $$`;
  await sql`create trigger fault before insert on captures for each row execute function fault()`;
  await sql.end();
  await expect(registered(site)).rejects.toMatchObject({ status: 500 });

  await waitFor(() => expect(server.output()).toContain('"status":500'));
  const lines = server
    .output()
    .trim()
    .split("\n")
    .filter((line) => !/^(Game Meat Trading|Data:|Set up)/.test(line));
  expect(lines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ msg: "request failed", code: "P0001", route: "/api/captures" }),
  );
  const { accessToken, refreshToken } = hunter.session;
  for (const secret of [
    ...Object.values(site),
    "hidden-valley",
    "28591/",
    invite.code,
    PASSWORD,
    accessToken,
    refreshToken,
  ])
    expect(server.output()).not.toContain(`${secret}`);
});

test.runIf(process.platform === "linux")("with its log on a full disk, a server still saves", async () => {
  const PORT = `${await freePort()}`;
  const stdio = ["ignore", openSync("/dev/full", "w"), "inherit"];
  const server = spawn(process.execPath, [CLI, "serve"], { env: { ...variables, PORT }, stdio });
  onTestFinished(() => server.kill("SIGKILL"));
  const hunter = clientOf(`http://localhost:${PORT}`, p.hunter.session.accessToken);
  await waitFor(() => hunter(api.captures.create, { body: DEER }));
  expect((await hunter(api.captures.create, { body: DEER })).status).toBe("registered");
});

test("a shutdown finishes the request in flight, without waiting out keep-alive", { timeout: 60_000 }, async () => {
  const second = await startProduct({ variables });
  const guest = await createProcessor(second);
  const sql = postgres(variables.DATABASE_URL, { max: 2 });
  const [saving, stopping] = await sql.begin(async (tx) => {
    await tx`lock table captures`;
    const request = guest.registered();
    await waitFor(async () => expect(await sql`select from pg_locks where not granted`).not.toHaveLength(0));
    const exit = second.stop("SIGTERM");
    await waitFor(() => expect(fetch(`${second.url}/api/health`)).rejects.toThrow());
    return [request, exit];
  });
  expect((await saving).status).toBe("registered");
  await Promise.all([stopping, sql.end()]);
});
