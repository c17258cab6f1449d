import { commonRefusals } from "@game-meat/contract/core/common-refusals";
import { asSystem } from "../../db/database";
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
  return {
    async check() {
      const [blocked] = await asSystem(
        pool,
        (tx) => tx<{ minutes: number }[]>`
        select ceil(extract(epoch from resets_at - now()) / 60)::int as minutes
        from attempts join unnest(${subjects}::bytea[], ${limits.map(({ max }) => max)}::int[]) limits (subject, max) using (subject)
        where count >= max and resets_at > now() order by resets_at desc`,
      );
      if (blocked) throw commonRefusals.too_many_attempts({ minutes: blocked.minutes });
    },
    async count() {
      await asSystem(
        pool,
        (tx) => tx`
        insert into attempts select unnest(${subjects}::bytea[]), 1, now() + make_interval(mins => ${WINDOW_MINUTES})
        on conflict (subject) do update set
          count = case when attempts.resets_at > now() then attempts.count + 1 else 1 end,
          resets_at = case when attempts.resets_at > now() then attempts.resets_at else excluded.resets_at end`,
      );
    },
  };
}

/** Tries a guess at a secret. Only wrong guesses count, since a whole plant signs in from one address. */
export async function limitGuesses<T>(services: Services, limits: Limit[], guess: () => Promise<T | undefined>) {
  const { check, count } = throttle(services, limits);
  await check();
  const outcome = await guess();
  // Again, or a burst sent all at once would have every guess answered.
  await check();
  if (outcome === undefined) await count();
  return outcome;
}

/** For a public route where every call counts. Counting comes first, so that a burst cannot slip past the check. */
export async function limitRate(services: Services, limits: Limit[]) {
  const { check, count } = throttle(
    services,
    limits.map((limit) => ({ ...limit, max: limit.max + 1 })),
  );
  await count();
  await check();
}
