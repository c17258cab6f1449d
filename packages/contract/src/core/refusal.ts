import type { Language, Wording } from "@game-meat/domain/wording";

interface RefusalDefinition extends Wording {
  status: number;
  /** The body field that the message belongs beside. */
  field?: string;
  /** Database constraints whose violation means this refusal. */
  constraints?: readonly string[];
}

/** Values for a message's {placeholders}, and whatever else a caller can act on. */
type Details = Record<string, unknown>;

export interface ErrorBody {
  code: string;
  message: string;
  /** By path in the body, such as `parts.0.grams`. */
  fields?: Record<string, string>;
  details?: Details;
}

const isWording = (value: unknown): value is Wording =>
  typeof value === "object" && value !== null && "en" in value && "ja" in value;

/** A request that the server declines on purpose, able to say why in either language. */
export class Refusal extends Error {
  constructor(
    readonly code: string,
    readonly definition: RefusalDefinition,
    readonly details?: Details,
    readonly fields?: Record<string, Wording>,
  ) {
    super(code);
    this.message = this.messageIn("en");
  }

  messageIn(language: Language) {
    return this.definition[language].replace(/\{(\w+)\}/g, (_, name) => {
      const value = this.details?.[name];
      return isWording(value) ? value[language] : String(value);
    });
  }

  bodyIn(language: Language): ErrorBody {
    const message = this.messageIn(language);
    const { field } = this.definition;
    const named = this.fields && Object.entries(this.fields).map(([path, problem]) => [path, problem[language]]);
    const fields = named ? Object.fromEntries(named) : field && { [field]: message };
    return { code: this.code, message, fields, details: this.details };
  }
}

export type RefusalMaker = ((details?: Details, fields?: Record<string, Wording>) => Refusal) & {
  code: string;
  definition: RefusalDefinition;
};

/** Turns definitions into makers: `throw receptionRefusals.already_received()`. */
export function refusals<Code extends string>(definitions: Record<Code, RefusalDefinition>) {
  const makers = Object.entries<RefusalDefinition>(definitions).map(([code, definition]) => {
    const make = (details?: Details, fields?: Record<string, Wording>) =>
      new Refusal(code, definition, details, fields);
    return [code, Object.assign(make, { code, definition })];
  });
  return Object.fromEntries(makers) as Record<Code, RefusalMaker>;
}
