import type { InputOf, Route } from "@game-meat/contract/core/route";
import { v4 as uuid } from "uuid";
import { call } from "../api/client";
import { type Answer, ApiError } from "../api/http";
import { ask, type Question } from "../ui/ask";
import { toastFailure, toastSuccess } from "../ui/toast";

interface Action<R extends Route> {
  /** With `typeToConfirm`, this is the typed confirmation of a delete. */
  confirm?: Question;
  doneMessage?: string;
  onDone?(answer: Answer<R>): unknown;
}

/** A request that needs no form, such as a delete: asks, sends, and on a failing network offers a retry that is safe. */
export async function perform<R extends Route>(
  route: R,
  input: InputOf<R>,
  { confirm, doneMessage, onDone }: Action<R> = {},
) {
  if (confirm && !(await ask(confirm))) return;
  const key = uuid();

  async function attempt(): Promise<void> {
    try {
      const answer = await call(route, input, key);
      if (doneMessage) toastSuccess(doneMessage);
      await onDone?.(answer);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      // A refusal can list several things to do first, which a toast would take away too soon.
      if (error.passing) toastFailure(error, attempt);
      else await ask({ title: error.message, notice: true });
    }
  }
  await attempt();
}
