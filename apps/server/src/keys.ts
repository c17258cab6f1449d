import { createHmac, hash, randomBytes, randomInt, timingSafeEqual } from "node:crypto";
import { codeFrom } from "@game-meat/domain/codes";
import { asSystem } from "./db/database";
import { found, type Pool } from "./db/sql";

export const sha256 = (value: string | Uint8Array) => hash("sha256", value, "buffer");

export const sameSecret = (given: string, expected: string) => timingSafeEqual(sha256(given), sha256(expected));

export const randomCode = () => codeFrom((bound) => randomInt(bound));

/** Derives from the installation's one secret. The purpose keeps a value made for one use from serving another. */
export type Derive = (purpose: string, subject?: string) => Buffer;

export async function loadKeys(pool: Pool): Promise<Derive> {
  const { secret } = await asSystem(pool, async (tx) => {
    await tx`insert into server_secret (secret) values (${randomBytes(32)}) on conflict do nothing`;
    return found(await tx<{ secret: Buffer }[]>`select secret from server_secret`);
  });
  return (purpose, subject = "") => createHmac("sha256", secret).update(`${purpose}\n${subject}`).digest();
}
