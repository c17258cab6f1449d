import type { PushSender } from "@game-meat/domain/notices";
import { columns, sql, type Transaction } from "../../db/sql";

/** Sends by writing a row, so a notice exists exactly when the save that caused it does. The socket then announces it. */
export const rowSender = (tx: Transaction): PushSender => ({
  async send({ facts = {}, ...notice }) {
    await tx`insert into notifications ${columns({ ...notice, facts: sql.json(facts) })}`;
  },
});
