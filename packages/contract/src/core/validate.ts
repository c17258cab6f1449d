import "./arktype-config";
import type { Wording } from "@game-meat/domain/wording";
import { type ArkError, type Type, type } from "arktype";
import { type Infer, REQUIRED } from "./shapes";

const compiled = new Map<unknown, Type>();

export function compile(definition: unknown) {
  const known = compiled.get(definition) ?? (type.raw(definition) as Type);
  compiled.set(definition, known);
  return known;
}

function explain(issue: ArkError): Wording {
  const own = issue.meta?.problem;
  if (own) return own;
  if (issue.data === "") return REQUIRED;
  const en = issue.message.replace(/^m/, "M");
  switch (issue.code) {
    case "required":
      return REQUIRED;
    case "min":
      return { en, ja: `${issue.rule} 以上にしてください` };
    case "max":
      return { en, ja: `${issue.rule} 以下にしてください` };
    case "minLength":
      return { en, ja: `${issue.rule}${typeof issue.data === "string" ? "文字" : "件"}以上にしてください` };
    case "maxLength":
      return { en, ja: `${issue.rule}${typeof issue.data === "string" ? "文字" : "件"}以内にしてください` };
    default:
      return { en, ja: "入力内容が正しくありません" };
  }
}

type Validated<T> = { value: T; problems?: undefined } | { problems: Record<string, Wording> };

const MAX_PROBLEMS = 50;

/** Checks a value against a shape, for forms and the server alike. Problems are keyed by path, like `parts.0.grams`. */
export function validate<Definition>(definition: Definition, value: unknown): Validated<Infer<Definition>> {
  const outcome = compile(definition)(value);
  if (!(outcome instanceof type.errors)) return { value: outcome as Infer<Definition> };
  const problems: Record<string, Wording> = {};
  for (const issue of outcome.issues.slice(0, MAX_PROBLEMS)) problems[issue.path.join(".")] ??= explain(issue);
  return { problems };
}
