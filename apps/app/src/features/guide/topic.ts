import type { Language } from "@game-meat/domain/wording";

/** A title, then its steps. Quotation marks are kept for the words on a button or a screen, which a test looks for. */
export type Topic = Record<Language, [title: string, ...steps: string[]]> & {
  /** One of those that `npm run pictures` takes. */
  picture?: string;
};
