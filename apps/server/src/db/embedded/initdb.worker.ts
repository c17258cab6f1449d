// Making a database takes three times the memory of running one. A thread of its own gives that back when it ends.
import { readdirSync, renameSync, rmSync } from "node:fs";
import { dirname, join } from "node:path";
import { workerData } from "node:worker_threads";
import { syncPath } from "../../files/sync-path";
import { openDurably } from "./durable-fs";

const folder: string = workerData;

// Made aside and moved into place, so that a crash during the first start leaves no half of a database.
const unfinished = `${folder}.new`;
rmSync(unfinished, { recursive: true, force: true });
await (await openDurably(unfinished)).close();
for (const path of readdirSync(unfinished, { recursive: true, encoding: "utf8" })) syncPath(join(unfinished, path));
renameSync(unfinished, folder);
syncPath(dirname(folder));
