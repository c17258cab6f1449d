import { useEffect, useRef, useState } from "react";
import { type DefaultValues, type FieldValues, useForm, useWatch } from "react-hook-form";
import { v4 as uuid } from "uuid";
import { dropDraft, findDraft, keepDraft } from "./drafts";
import { same } from "./merge";

const copy = <T>(values: T): T => JSON.parse(JSON.stringify(values));

/** A form's values, kept on the device from the first keystroke until they are saved or discarded. */
export function useDraftedValues<Values extends FieldValues>(name: string | null, initial: Values) {
  const [found] = useState(() => (name === null ? undefined : findDraft<Values>(name)));
  const [restored, setRestored] = useState(found !== undefined);
  const form = useForm<Values>({ defaultValues: (found?.values ?? initial) as DefaultValues<Values> });
  const values = useWatch({ control: form.control }) as Values;
  const state = useRef({
    base: found?.base ?? initial,
    idempotencyKey: found?.idempotencyKey ?? uuid(),
    sent: found !== undefined,
  });

  const read = () => copy(form.getValues());
  const edited = () => !same(form.getValues(), state.current.base);

  async function keep() {
    if (name === null) return;
    const { base, idempotencyKey, sent } = state.current;
    // Once sent, even an untouched form is kept: its key is what makes the retry safe.
    await (edited() || sent ? keepDraft({ name, values: read(), base, idempotencyKey }) : dropDraft(name));
  }

  /** Begins a new attempt from the given record. */
  function restart(base: Values, edits = base) {
    state.current = { base, idempotencyKey: uuid(), sent: false };
    setRestored(false);
    form.reset(edits);
    return keep();
  }

  useEffect(() => form.subscribe({ formState: { values: true }, callback: () => void keep() }));

  // An untouched form follows its record. A touched one keeps its revision, so that the save meets the conflict.
  useEffect(() => {
    if (initial.revision !== state.current.base.revision && !edited()) void restart(initial);
  });

  return {
    form,
    values,
    restored,
    read,
    restart,
    key: () => state.current.idempotencyKey,
    base: () => state.current.base,
    /** The key to send under, once it is safely on the device. */
    async beginSending() {
      state.current.sent = true;
      await keep();
      return state.current.idempotencyKey;
    },
  };
}
