import type { InputOf, Route } from "@game-meat/contract/core/route";
import type { Parsed, Wording } from "@game-meat/domain/wording";

/** Unwraps what a domain parser read from a field. A problem shows beside that field and stops the save. */
export type Take = <T>(field: string, parsed: Parsed<T>) => T;

/** Loaded when a form opens. If the network fails it, the server still checks everything. */
export const loadValidator = () => import("@game-meat/contract/core/validate").catch(() => undefined);

/** Builds a request, and holds its body to the same shape that the server will. */
export async function checkRequest<R extends Route>(route: R, build: (take: Take) => InputOf<R>, checksShape = true) {
  const unreadable: Record<string, Wording> = {};
  const input = build(<T>(field: string, parsed: Parsed<T>) => {
    if (!parsed.problem) return parsed.value;
    unreadable[field] ??= parsed.problem;
    return undefined as T;
  });
  const misshapen =
    checksShape && route.body ? (await loadValidator())?.validate(route.body, input.body).problems : undefined;
  return { input, unreadable, misshapen: misshapen ?? {} };
}
