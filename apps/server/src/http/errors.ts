import { allRefusals } from "@game-meat/contract/api";
import { commonRefusals } from "@game-meat/contract/core/common-refusals";
import { Refusal } from "@game-meat/contract/core/refusal";
import { validate } from "@game-meat/contract/core/validate";
import { framesOf } from "@game-meat/domain/stack-frames";
import type { Language, Wording } from "@game-meat/domain/wording";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import postgres from "postgres";

export const languageOf = ({ headers }: FastifyRequest): Language =>
  headers["accept-language"]?.startsWith("ja") ? "ja" : "en";

function invalidInput(fields: Record<string, Wording>) {
  const listed = (language: Language) =>
    Object.entries(fields)
      .map(([path, problem]) => `${path || "body"}: ${problem[language]}`)
      .join("; ");
  return commonRefusals.invalid_input({ problems: { en: listed("en"), ja: listed("ja") } }, fields);
}

/** The value as its shape leaves it, or a refusal that names each field at fault. */
export function checked<const Shape>(shape: Shape, value: unknown) {
  const outcome = validate(shape, value);
  if (outcome.problems) throw invalidInput(outcome.problems);
  return outcome.value;
}

/** The one place where SQLSTATEs get their meaning. */
function fromDatabase({ code, message, detail, constraint_name: constraint = "" }: postgres.PostgresError) {
  if (code === "GM000")
    return allRefusals.find((refusal) => refusal.code === message)?.(JSON.parse(detail ?? "null") ?? undefined);
  const declared = allRefusals.find(({ definition }) => definition.constraints?.includes(constraint));
  if (declared) return declared();
  if (code === "42501") return commonRefusals.not_permitted();
  if (code.startsWith("23")) return commonRefusals.conflicts_with_records();
  if (code.startsWith("22"))
    return commonRefusals.unreadable_request({ cause: { en: "a value is out of range", ja: "値が範囲外です" } });
  if (code === "53100") return commonRefusals.storage_full();
  // Lost connections, deadlocks and a shutdown all pass.
  if (/^(08|40|53|57|58)/.test(code)) return commonRefusals.service_unavailable();
}

const OUTAGE_CODES = /^(CONNECT|QUEUE_TIMEOUT|QUERY_TIMEOUT|ECONN|EPIPE|ENOTFOUND|EAI_AGAIN|ETIMEDOUT|FILE_STORE)/;

/** The refusal that an error stands for. Undefined means a fault of ours. */
export function refusalOf(error: unknown, request?: FastifyRequest): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error instanceof postgres.PostgresError) return fromDatabase(error);
  const { code = "", statusCode = 500, message } = error as FastifyError;
  if (statusCode === 413)
    return commonRefusals.too_large({ limit: `${(request?.routeOptions.bodyLimit ?? 0) / 2 ** 20} MB` });
  if (statusCode < 500) return commonRefusals.unreadable_request({ cause: message });
  if (code === "NUL_CHARACTER") return commonRefusals.unreadable_request({ cause: "a value holds a NUL character" });
  if (code === "ENOSPC" || code === "EDQUOT") return commonRefusals.storage_full();
  if (OUTAGE_CODES.test(code)) return commonRefusals.service_unavailable();
}

export const isOutage = (error: unknown) => (refusalOf(error)?.definition.status ?? 0) > 500;

/** An outage's message names a host or a disk. Any other may quote a record, coordinates included, and is left out. */
export function forLog(error: unknown) {
  const { name, code, message } = error as FastifyError;
  const at = framesOf(error as Error).map(({ file, line, column }) => `${file}:${line}:${column}`);
  return { kind: name, code, ...(isOutage(error) ? { cause: message } : { at }) };
}

export function answerError(error: unknown, request: FastifyRequest, reply: FastifyReply) {
  const refusal = refusalOf(error, request) ?? commonRefusals.internal_error();
  const { status } = refusal.definition;
  if (status >= 500) request.log.error({ ...forLog(error), route: request.routeOptions.url }, "request failed");
  return reply
    .code(status)
    .type("application/json; charset=utf-8")
    .send({ error: refusal.bodyIn(languageOf(request)) });
}

/** One line for a terminal. */
export function describeFailure(error: unknown) {
  const refusal = error instanceof postgres.PostgresError && error.code === "GM000" ? refusalOf(error) : undefined;
  return (refusal ?? (error as Error)).message;
}
