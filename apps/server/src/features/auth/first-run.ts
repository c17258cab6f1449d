import { codeFromBytes } from "@game-meat/domain/codes";
import { asSystem } from "../../db/database";
import type { Transaction } from "../../db/sql";
import type { Derive } from "../../keys";
import type { Services } from "../../services";

/** Known only to whoever can read the server's output, and worthless once a processor exists. */
export const setupCode = (derive: Derive) => codeFromBytes(derive("first run"));

export const isEmpty = async (tx: Transaction) => (await tx`select from organizations limit 1`).length === 0;

export const setupLink = async ({ pool, derive, settings }: Services) =>
  (await asSystem(pool, isEmpty)) ? `${settings.publicUrl}/set-up/${setupCode(derive)}` : undefined;
