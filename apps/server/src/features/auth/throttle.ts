import { commonRefusals } from "@game-meat/contract/core/common-refusals";
import { asSystem } from "../../db/database";
import { type Fragment, sql } from "../../db/sql";
import type { Services } from "../../services";

export interface Limit {
  subject: string;
  max: number;
}

const WINDOW_MINUTES = 15;

/** Counted in the database, so that all servers share the counts. */
function throttle({ pool, derive }: Services, limits: Limit[]) {
  // People type passwords into the login field, so subjects are stored as keyed hashes.
  const subjects = limits.map(({ subject }) => derive("throttle", subject));
  const allowed = sql`unnest(${subjects}::bytea[], ${limits.map(({ max }) => max)}::int[]) allowed (subject, max)`;

  // A refusal rolls its count back, or one address could use up an account's limit for all the others.
  const refuseIfUsedUp = (earlier: Fragment) =>
    asSystem(pool, async (tx) => {
      const [blocked] = await tx<{ minutes: number }[]>`
        with earlier as (${earlier})
        select ceil(extract(epoch from resets_at - now()) / 60)::int as minutes from earlier join ${allowed} using (subject)
        where count >= max and resets_at > now() order by resets_at desc`;
      if (blocked) throw commonRefusals.too_many_attempts({ minutes: blocked.minutes });
    });
  return {
    check: () => refuseIfUsedUp(sql`select * from attempts`),
    // Counted and judged in one statement, so that each of a burst sees all those before it.
    count: () =>
      refuseIfUsedUp(sql`
        insert into attempts select unnest(${subjects}::bytea[]), 1, now() + make_interval(mins => ${WINDOW_MINUTES})
        on conflict (subject) do update set
          count = case when attempts.resets_at > now() then attempts.count + 1 else 1 end,
          resets_at = case when attempts.resets_at > now() then attempts.resets_at else excluded.resets_at end
        returning subject, count - 1 as count, resets_at`),
  };
}

/** Tries a guess at a secret. Only wrong guesses count, since a whole plant signs in from one address. */
export async function limitGuesses<T>(services: Services, limits: Limit[], guess: () => Promise<T | undefined>) {
  const { check, count } = throttle(services, limits);
  await check();
  const outcome = await guess();
  // A right guess is checked again, since wrong ones sent along with it may have used up the limit.
  await (outcome === undefined ? count() : check());
  return outcome;
}

/** For a public route where every call counts. */
export const limitRate = (services: Services, limits: Limit[]) => throttle(services, limits).count();
