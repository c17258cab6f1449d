import { asSystem } from "../../db/database";
import type { Services } from "../../services";
import { fileKeyOf } from "./files";

export const confirmBySilence = ({ pool }: Services, now = new Date()) =>
  asSystem(
    pool,
    (tx) => tx`
    update documents set confirmation = 'silence', confirmed_at = ${now}
    where confirmation is null and state = 'live' and not outdated and confirm_by < japan_day(${now})`,
  );

/** For uploads that never arrived, of documents that nobody has opened since. */
export async function renderMissingFiles(services: Services) {
  const missing = await asSystem(
    services.pool,
    (tx) => tx<{ id: string }[]>`
    select id from documents where file_key is null and issued_at < now() - interval '10 minutes' order by issued_at limit 500`,
  );
  for (const { id } of missing) await fileKeyOf(services, id);
}
