import { connectPostgres } from "../apps/server/src/db/postgres";
import { createDatabase, startPostgres } from "./postgres";

export default async function startDatabase(project) {
  const { superuserUrl, stop } = await startPostgres();
  const databaseUrl = await createDatabase(superuserUrl);
  await connectPostgres(databaseUrl).then(
    (connection) => connection.close(),
    (error) => stop().then(() => Promise.reject(error)),
  );
  project.provide("superuserUrl", superuserUrl);
  project.provide("databaseUrl", databaseUrl);
  return stop;
}
