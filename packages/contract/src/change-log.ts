import { ADMINS } from "@game-meat/domain/roles";
import { route } from "./core/route";
import { day, type Infer, id, instant, nullable, object, oneOf, pageOf, pageQuery, person } from "./core/shapes";

const logEntry = object({
  id: "number.integer",
  at: instant,
  table: "string",
  recordId: id,
  action: oneOf(["insert", "update", "delete"]),
  /** Null for the operator's commands. */
  user: nullable(person),
  /** The row as the table holds it. */
  before: "Record<string, unknown> | null",
  after: "Record<string, unknown> | null",
  /** What people call each record that the row names by id. */
  names: "Record<string, string>",
});
export type LogEntry = Infer<typeof logEntry>;

export const changeLogApi = {
  list: route({
    method: "GET",
    path: "/change-log",
    roles: ADMINS,
    summary: "Changes, newest first. A capture's id also finds the changes to its stages",
    query: { "recordId?": id, "userId?": id, "from?": day, "to?": day, ...pageQuery },
    reply: pageOf(logEntry),
  }),
};
