// A commit that announces a change holds Postgres's one NOTIFY lock until it is on disk, so such commits take turns.
// Writes that arrive together therefore share one. None is answered before that commit.
import { setImmediate as endOfTurn, setTimeout as sleep } from "node:timers/promises";
import type postgres from "postgres";
import { isOutage } from "../http/errors";
import type { Fragment, Pool } from "./sql";

/** A query runs once, so a second try builds them again. */
type Queries = () => Fragment[];
type Results = postgres.Row[][];

interface Write {
  queries: Queries;
  settle(results: Results | Promise<Results>): void;
}

const COMMITS_AT_ONCE = 3;
const WRITES_A_COMMIT = 32;
/** A commit that takes longer is stuck on something, and the next goes ahead beside it. */
const PATIENCE_MS = 50;

async function commit(pool: Pool, writes: Write[]) {
  try {
    const built = writes.map(({ queries, settle }) => ({ own: queries(), settle }));
    const results = await pool.batch(built.flatMap(({ own }) => own));
    for (const { own, settle } of built) settle(results.splice(0, own.length));
  } catch (error) {
    // One refusal has rolled back all, so each goes again alone. After an outage they may be stored, and must not.
    const again = writes.length > 1 && !isOutage(error);
    for (const write of writes) again ? void commit(pool, [write]) : write.settle(Promise.reject(error));
  }
}

const queues = new WeakMap<Pool, { waiting: Write[]; committing: number }>();

/** Only for writes that wait on no lock and defer no constraint, which would be checked as the commit's last writer. */
export function inSharedCommit(pool: Pool, queries: Queries) {
  const queue = queues.get(pool) ?? { waiting: [], committing: 0 };
  queues.set(pool, queue);

  async function drain() {
    queue.committing++;
    while (await endOfTurn().then(() => queue.waiting.length > 0))
      await Promise.race([commit(pool, queue.waiting.splice(0, WRITES_A_COMMIT)), sleep(PATIENCE_MS)]);
    queue.committing--;
  }
  if (queue.committing < COMMITS_AT_ONCE) void drain();
  return new Promise<Results>((settle) => queue.waiting.push({ queries, settle }));
}
