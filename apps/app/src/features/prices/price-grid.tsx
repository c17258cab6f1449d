import type { PartType, Rank } from "@game-meat/contract/prices";
import { useEffect, useRef } from "react";
import { useTextInput } from "../../forms/fields";
import type { RecordForm } from "../../forms/use-record-form";
import { defineText, useText } from "../../i18n/language";
import { catchPastedBlock } from "../../platform/paste";
import { Labelled } from "../../ui/labelled";
import { Stack } from "../../ui/layout";
import { type Column, TableHead, TableRow } from "../../ui/table";
import { TextBox, type TextBoxProps } from "../../ui/text-box";
import { toastError } from "../../ui/toast";
import { cellKey } from "./grid";
import { priceText } from "./text";

export interface GridValues {
  /** The version that the grid was copied from. */
  revision: string;
  effectiveFrom: string;
  /** Yen as typed, by `cellKey`. Empty is no price. */
  cells: Record<string, string>;
}

const text = defineText({
  en: { tooBig: "The copied block does not fit from this cell. Copy the prices alone, without their headings." },
  ja: { tooBig: "コピーした範囲が、このセルからは収まりません。見出しを除いて単価だけをコピーしてください。" },
});

function Cell({ form, name, ...box }: { form: RecordForm<GridValues>; name: `cells.${string}` } & TextBoxProps) {
  const { error, input } = useTextInput({ form, name });
  return (
    <Stack grow>
      <Labelled error={error}>
        <TextBox inputMode="numeric" figure style={{ fontSize: 19, minHeight: 48 }} {...input} {...box} />
      </Labelled>
    </Stack>
  );
}

/** Works like a spreadsheet: Enter and the arrows move down and up, Tab across, and a copied block pastes in. */
export function PriceGrid({ form, ranks, parts }: { form: RecordForm<GridValues>; ranks: Rank[]; parts: PartType[] }) {
  const t = { ...useText(priceText), ...useText(text) };
  const focused = useRef<[row: number, column: number]>(undefined);

  function nameAt(row: number, column: number) {
    const [part, rank] = [parts[row], ranks[column]];
    return part && rank && (`cells.${cellKey(rank.id, part.id)}` as const);
  }
  const focus = (name: string | undefined) => form.fields.get(name ?? "")?.();

  useEffect(() =>
    catchPastedBlock((rows) => {
      if (!focused.current) return;
      const [top, left] = focused.current;
      const cells = rows.flatMap((values, down) =>
        values.map((value, across) => ({ name: nameAt(top + down, left + across), value })),
      );
      if (cells.some(({ name }) => !name)) return toastError(t.tooBig);
      for (const { name, value } of cells) if (name) form.setValue(name, value.trim());
    }),
  );

  const columns: Column<PartType>[] = [
    { title: t.part, cell: ({ name }) => name },
    ...ranks.map((rank, column) => ({
      title: rank.name,
      figure: true,
      cell(part: PartType) {
        const row = parts.indexOf(part);
        return (
          <Cell
            key={rank.id}
            form={form}
            name={`cells.${cellKey(rank.id, part.id)}`}
            label={`${rank.name} ${part.name}`}
            onFocus={() => (focused.current = [row, column])}
            onBlur={() => (focused.current = undefined)}
            onSubmitEditing={() => focus(nameAt(row + 1, column) ?? nameAt(0, column + 1))}
            onKeyPress={({ nativeEvent: { key } }) =>
              focus({ ArrowDown: nameAt(row + 1, column), ArrowUp: nameAt(row - 1, column) }[key])
            }
          />
        );
      },
    })),
  ];
  return (
    <Stack gap="none">
      <TableHead columns={columns} />
      {parts.map((part) => (
        <TableRow key={part.id} columns={columns} item={part} />
      ))}
    </Stack>
  );
}
