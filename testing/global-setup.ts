import { connectPostgres } from "../apps/server/src/db/postgres";
import { createDatabase, startPostgres } from "./postgres";

export default async function startDatabase(project) {
  const { superuserUrl, stop } = await startPostgres();
  // The first migration makes the cluster's roles, which the workers would race to do.
  await connectPostgres(await createDatabase(superuserUrl)).then(
    (connection) => connection.close(),
    (error) => stop().then(() => Promise.reject(error)),
  );
  project.provide("superuserUrl", superuserUrl);
  return stop;
}
