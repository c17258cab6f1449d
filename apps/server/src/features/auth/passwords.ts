import { randomUUID } from "node:crypto";
import { hash, verify } from "@node-rs/argon2";
import type { Transaction } from "../../db/sql";

// An IME left on gives full-width letters, which the dots of a password field hide.
const asMeant = (password: string) => password.normalize("NFKC");

/** Argon2id, salted. It takes a while, so call it outside transactions. */
export const hashPassword = (password: string) => hash(asMeant(password));

const decoy = hashPassword(randomUUID());

/** Takes the same time whether or not there is a password to compare with. */
export const matchesPassword = async (stored: string | undefined, password: string) =>
  verify(stored ?? (await decoy), asMeant(password));

/** Signs out every device but the one that made the change. */
export async function storePassword(
  tx: Transaction,
  userId: string,
  passwordHash: string,
  keptSessionId: string | null = null,
) {
  await tx`insert into passwords values (${userId}, ${passwordHash}) on conflict (user_id) do update set hash = excluded.hash`;
  await tx`update sessions set ended = true where user_id = ${userId} and id is distinct from ${keptSessionId} and not ended`;
}
