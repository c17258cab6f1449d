import { storage } from "../platform/storage";
import { createStore } from "../store";

export interface Draft<Values = unknown> {
  name: string;
  values: Values;
  /** The record as it was when editing began. */
  base: Values;
  /** Lives as long as the draft, so that a retry days later still cannot save twice. */
  idempotencyKey: string;
  editedAt: number;
}

/** The server remembers an idempotency key for longer than this. */
const LIFETIME_MS = 365 * 86_400_000;

const drafts = createStore<readonly Draft[]>([]);
let prefix = "draft anonymous ";

/** Drafts are filed by user, so the next person at a shared tablet never sees them. */
export async function restoreDrafts(userId = "anonymous") {
  const own = `draft ${userId} `;
  const stored = await Promise.all(
    (await storage.keys()).filter((key) => key.startsWith(own)).map((key) => storage.read<Draft>(key)),
  );
  prefix = own;
  drafts.set(stored.flatMap((draft) => (draft && draft.editedAt > Date.now() - LIFETIME_MS ? [draft] : [])));
}

export const findDraft = <Values>(name: string) =>
  drafts.get().find((draft) => draft.name === name) as Draft<Values> | undefined;

/** The drafts whose names start so, oldest first. */
export const useDrafts = <Values>(start: string) =>
  drafts
    .use()
    .filter(({ name }) => name.startsWith(start))
    .sort((a, b) => a.editedAt - b.editedAt) as Draft<Values>[];

const others = (name: string) => drafts.get().filter((draft) => draft.name !== name);

export function keepDraft(draft: Omit<Draft, "editedAt">) {
  const stamped = { ...draft, editedAt: Date.now() };
  drafts.set([...others(draft.name), stamped]);
  return storage.write(prefix + draft.name, stamped);
}

export function dropDraft(name: string) {
  if (findDraft(name)) drafts.set(others(name));
  return storage.remove(prefix + name);
}
