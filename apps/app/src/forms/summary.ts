import { NOTHING, type SummaryRow } from "../ui/ask";

const valueIn = (rows: SummaryRow[], label: string) => rows.find((row) => row.label === label)?.value || NOTHING;

/** Marks old → new on the rows that changed, those that are gone included. */
export function withChanges(before: SummaryRow[], after: SummaryRow[]): SummaryRow[] {
  const gone = before
    .filter((row) => !after.some(({ label }) => label === row.label))
    .map((row) => ({ ...row, value: "" }));
  const firstTotal = after.findIndex((row) => row.total);
  const at = firstTotal < 0 ? after.length : firstTotal;
  return [...after.slice(0, at), ...gone, ...after.slice(at)].map((row) => {
    const [was, value] = [valueIn(before, row.label), row.value || NOTHING];
    return was === value ? row : { ...row, value, was };
  });
}

/** Notes both people's values on the rows where they disagree. */
export const withBothValues = (
  rows: SummaryRow[],
  theirs: SummaryRow[],
  mine: SummaryRow[],
  note: (theirs: string, mine: string) => string,
) =>
  rows.map((row) => {
    const [their, my] = [valueIn(theirs, row.label), valueIn(mine, row.label)];
    return their === my || row.total ? row : { ...row, note: note(their, my) };
  });
