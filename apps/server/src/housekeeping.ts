import type { FastifyBaseLogger } from "fastify";
import { backUpDaily } from "./archive/daily";
import { asSystem } from "./db/database";
import { SESSION_IDLE_DAYS } from "./features/auth/sessions";
import { confirmBySilence, renderMissingFiles } from "./features/documents/chores";
import { forLog } from "./http/errors";
import type { Services } from "./services";

const FIRST_AFTER_MS = 60_000;
const EVERY_MS = 3_600_000;
/** Longer than the app keeps a draft. */
const KEY_LIFETIME_DAYS = 400;

const sweepExpired = ({ pool }: Services) =>
  asSystem(pool, async (tx) => {
    await tx`delete from idempotency_keys where created_at < now() - make_interval(days => ${KEY_LIFETIME_DAYS})`;
    await tx`delete from sessions where refreshed_at < now() - make_interval(days => ${SESSION_IDLE_DAYS})`;
    await tx`delete from invites where expires_at < now()`;
    await tx`delete from attempts where resets_at < now()`;
  });

const chores: ((services: Services) => unknown)[] = [
  sweepExpired,
  confirmBySilence,
  renderMissingFiles,
  backUpDaily,
  (services) => services.tidy?.(),
];

/** Runs the chores every hour until the returned function is called. Each is safe to run on several servers at once. */
export function keepHouse(services: Services, log: FastifyBaseLogger) {
  let timer = setTimeout(round, FIRST_AFTER_MS);
  async function round() {
    timer = setTimeout(round, EVERY_MS);
    for (const chore of chores) {
      try {
        await chore(services);
      } catch (error) {
        log.error({ chore: chore.name, ...forLog(error) }, "housekeeping failed");
      }
    }
  }
  return () => clearTimeout(timer);
}
