import type { InputOf, Route } from "@game-meat/contract/core/route";
import type { Wording } from "@game-meat/domain/wording";
import { useEffect, useRef, useState } from "react";
import type { Control, FieldValues, Path, UseFormSetValue } from "react-hook-form";
import { v4 as uuid } from "uuid";
import { call } from "../api/client";
import { type Answer, ApiError } from "../api/http";
import { online } from "../api/online";
import { refetchNow } from "../api/refetch";
import { commonText } from "../i18n/common-text";
import { useLanguage } from "../i18n/language";
import { createStore, type Store } from "../store";
import { ask, type Question, type SummaryRow } from "../ui/ask";
import { hideToast, toastError, toastFailure, toastSuccess } from "../ui/toast";
import { checkRequest, loadValidator, type Take } from "./check-request";
import { mergeEdits, same } from "./merge";
import { withBothValues, withChanges } from "./summary";
import { formText } from "./text";
import { useDraftedValues } from "./use-drafted-values";
import { useLatest } from "./use-latest";

interface Confirmation<Values, R extends Route> {
  title: string;
  /** What will be saved, in words. A correction calls it on the old values too, to show old → new. */
  summary(values: Values): SummaryRow[];
  /** May ask the server. What it returns joins the dialog; `input` replaces the request, to pin a total that was shown. */
  review?(values: Values, input: InputOf<R>): Review<R> | Promise<Review<R>>;
  label?: string;
}

interface Review<R extends Route> {
  warnings?: (string | false | undefined)[];
  rows?: SummaryRow[];
  input?: InputOf<R>;
}

interface Reconfirmation extends Pick<Question, "confirmLabel" | "alternative"> {
  annotate?(rows: SummaryRow[]): SummaryRow[];
}

interface RecordFormOptions<Values, R extends Route> {
  route: R;
  /** Names the draft, per record: `reception ${id}`. Null for a form that holds a password. */
  draft: string | null;
  /** Plain JSON, named like the body's fields so that errors find them. A correction includes the record's `revision`. */
  initial: Values;
  request(values: Values, take: Take): InputOf<R>;
  /** Null only where nothing is recorded, as in signing in. */
  confirm: Confirmation<Values, R> | null;
  /** For a save of several steps, such as photos and then their capture. */
  send?(input: InputOf<R>, idempotencyKey: string, values: Values): Promise<Answer<R>>;
  /** For a POST: applies edited values to the record that an attempt with a lost reply turns out to have made. */
  correctSaved?(saved: Answer<R>, input: InputOf<R>, idempotencyKey: string): Promise<Answer<R>>;
  /** There can be no second such record, so those edited values can only be a correction. */
  onlyOne?: boolean;
  /** The toast; null for none. */
  savedMessage?: string | null;
  onSaved?(answer: Answer<R>): unknown;
  onDiscarded?(values: Values): unknown;
}

export interface RecordForm<Values extends FieldValues> {
  control: Control<Values>;
  values: Values;
  setValue: UseFormSetValue<Values>;
  clearError(name: Path<Values>): void;
  submit(): Promise<void>;
  /** Keeps the draft even if nothing was changed. */
  keepDraft(): Promise<unknown>;
  /** While it is set the fields take no edits, which the save would not carry. */
  saving: boolean;
  /** A refusal that belongs to no field on screen. */
  problem: string | undefined;
  /** Why the last save got no answer. A toast tells of it too, which a dialog would cover. */
  failure: string | undefined;
  /** Set while the values are from an earlier visit. */
  discardDraft: (() => void) | undefined;
  /** Each field on screen, with the way to focus it, in the order that they appeared. */
  fields: Map<string, (() => void) | undefined>;
  lastFocused: Store<string | undefined>;
}

/** Takes a form from typed text to a saved record: draft, checks, confirmation, retries and conflicts. */
export function useRecordForm<Values extends FieldValues, R extends Route>(
  options: RecordFormOptions<Values, R>,
): RecordForm<Values> {
  const language = useLanguage();
  const t = { ...commonText[language], ...formText[language] };
  const [latest, rendered] = useLatest(options);
  const drafted = useDraftedValues(options.draft, options.initial);
  const [fields] = useState<RecordForm<Values>["fields"]>(() => new Map());
  const [problem, setProblem] = useState<string>();
  const [failure, setFailure] = useState<string>();
  const [lastFocused] = useState(() => createStore<string | undefined>(undefined));
  const [saving, setSaving] = useState(false);
  const busy = useRef(false);

  // With no dialog to come first, the server answers as soon as the validator would. That keeps it out of sign-in.
  const checksShape = options.confirm !== null;
  useEffect(() => void (checksShape && loadValidator()), [checksShape]);

  function showProblems(problems: Record<string, string>, otherwise?: string) {
    const placed = [...fields.keys()].filter((field) => problems[field]);
    for (const field of placed) drafted.form.setError(field as Path<Values>, { message: problems[field] });
    if (placed[0] === undefined) return setProblem(otherwise ?? Object.values(problems)[0]);
    fields.get(placed[0])?.();
    toastError(t.checkFields);
  }

  function offerRetry(error: ApiError, retry: () => unknown) {
    setFailure(error.message);
    toastFailure(error, retry);
  }

  /** Checks the values and has them confirmed. Undefined if either fails. */
  async function prepare(notice?: string, { annotate = (rows) => rows, ...answers }: Reconfirmation = {}) {
    const { route, request, confirm } = latest.current;
    const values = drafted.read();
    const { input, unreadable, misshapen } = await checkRequest(route, (take) => request(values, take), checksShape);
    const problems = Object.entries<Wording>({ ...misshapen, ...unreadable }).map(([field, wording]) => [
      field,
      wording[language],
    ]);
    if (problems.length > 0)
      return void showProblems(Object.fromEntries(problems), Object.values(unreadable)[0]?.[language]);
    if (!confirm) return input;

    const review = (await confirm.review?.(values, input)) ?? {};
    const base = drafted.base();
    const rows =
      base.revision === undefined
        ? confirm.summary(values)
        : withChanges(confirm.summary(base), confirm.summary(values));
    const question = {
      title: confirm.title,
      confirmLabel: confirm.label,
      rows: [...annotate(rows), ...(review.rows ?? [])],
      ...answers,
    };
    return (await ask({ ...question, warnings: [notice, ...(review.warnings ?? [])] }))
      ? (review.input ?? input)
      : undefined;
  }

  async function save(input: InputOf<R> | undefined, send = latest.current.send): Promise<void> {
    if (!input) return;
    setSaving(true);
    const { route, savedMessage = t.saved, onSaved } = latest.current;
    const values = drafted.read();
    const key = await drafted.beginSending();
    let answer: Answer<R>;
    try {
      answer = await (send ? send(input, key, values) : call(route, input, key));
    } catch (error) {
      if (!(error instanceof ApiError) || !error.passing) return recover(error);
      // Edited since, the values need confirming again.
      return offerRetry(error, () =>
        run(async () => (same(values, drafted.read()) ? save(input, send) : save(await prepare()))),
      );
    }
    await drafted.restart(drafted.read());
    if (savedMessage) toastSuccess(savedMessage);
    await onSaved?.(answer);
  }

  async function recover(error: unknown): Promise<void> {
    const { code, details, message } = error as ApiError;
    if (!["stale_revision", "total_changed", "idempotency_conflict"].includes(code)) throw error;
    const [base, mine] = [drafted.base(), drafted.read()];
    await refetchNow();
    await rendered();
    setSaving(false);
    const { initial: theirs, route, confirm, correctSaved } = latest.current;
    if (code === "total_changed") return save(await prepare(message));

    // An attempt whose reply was lost accounts for one revision.
    if (code === "stale_revision" || theirs.revision > (base.revision ?? 0) + 1) {
      await drafted.restart(theirs, mergeEdits(base, mine, theirs));
      const summary = confirm?.summary ?? (() => []);
      const annotate = (rows: SummaryRow[]) => withBothValues(rows, summary(theirs), summary(mine), t.bothValues);
      return save(await prepare(t.conflict, { annotate }));
    }
    if (correctSaved) return correctOrAdd((input, key) => correctSaved(details.saved as Answer<R>, input, key));
    // With nothing to correct, a POST is a record of its own, such as a new price version.
    await drafted.restart(theirs, { ...mine, revision: theirs.revision });
    return save(await prepare(route.method === "POST" ? message : t.alreadySaved));
  }

  /** A draft can wait a week for the next payment to be typed over it, so only its author knows which is meant. */
  async function correctOrAdd(correct: (input: InputOf<R>, key: string) => Promise<Answer<R>>) {
    const [{ onlyOne }, key] = [latest.current, uuid()];
    const alternative = { label: t.addAnother, onChosen: () => void drafted.restart(drafted.base(), drafted.read()) };
    const spentKey = drafted.key();
    const input = await (onlyOne
      ? prepare(t.alreadySaved)
      : prepare(t.correctOrAdd, { confirmLabel: t.correctEarlier, alternative }));
    return drafted.key() === spentKey ? save(input, (confirmed) => correct(confirmed, key)) : save(input);
  }

  async function run(attempt: () => Promise<void>) {
    if (busy.current || !online.get()) return;
    busy.current = true;
    hideToast();
    setProblem(undefined);
    setFailure(undefined);
    drafted.form.clearErrors();
    try {
      await attempt();
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.passing) offerRetry(error, submit);
      else showProblems(error.fields, error.message);
    } finally {
      busy.current = false;
      setSaving(false);
    }
  }

  const submit = (): Promise<void> => run(async () => save(await prepare()));

  async function discardDraft() {
    if (!(await ask({ title: t.discardQuestion, confirmLabel: t.discardDraft, destructive: true }))) return;
    await Promise.all([latest.current.onDiscarded?.(drafted.read()), drafted.restart(latest.current.initial)]);
  }

  const { control, setValue, clearErrors: clearError } = drafted.form;
  return {
    control,
    setValue: saving ? () => {} : setValue,
    clearError,
    values: drafted.values,
    submit,
    keepDraft: drafted.beginSending,
    saving,
    problem,
    failure,
    lastFocused,
    fields,
    discardDraft: drafted.restored ? discardDraft : undefined,
  };
}
