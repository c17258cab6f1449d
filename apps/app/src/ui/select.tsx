import { formatMonth, japanMonth, type Month } from "@game-meat/domain/calendar";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactNode, useState } from "react";
import { commonText } from "../i18n/common-text";
import { useLanguage, useText } from "../i18n/language";
import { Button } from "./button";
import { Chips, type Choice } from "./chips";
import { Dialog } from "./dialog";
import { Row } from "./layout";
import { Text } from "./text";
import { RADIUS, space, TARGET, useColors } from "./theme";
import { Touchable } from "./touchable";

interface DropdownProps {
  label: string;
  /** What is chosen, in words. */
  chosen: string | undefined;
  /** Offers "All", for a filter. */
  onClear?(): void;
  /** `closing` wraps a handler so that choosing also closes the dialog. */
  children(closing: <Value>(choose: (value: Value) => void) => (value: Value) => void): ReactNode;
}

/** A compact control that opens its choices in a dialog. */
export function Dropdown({ label, chosen, onClear, children }: DropdownProps) {
  const t = useText(commonText);
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const closing =
    <Value,>(choose: (value: Value) => void) =>
    (value: Value) => {
      close();
      choose(value);
    };
  const box = {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    minHeight: TARGET,
    maxWidth: "100%",
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderWidth: 1,
    borderRadius: RADIUS,
  } as const;
  const tint = chosen
    ? { borderColor: colors.forest, backgroundColor: colors.forestTint }
    : { borderColor: colors.edge, backgroundColor: colors.sheet };
  return (
    <>
      <Touchable aria-label={chosen ? `${label}: ${chosen}` : label} onPress={() => setOpen(true)} style={[box, tint]}>
        <Text strong={!!chosen} style={{ flexShrink: 1 }}>
          {chosen ?? label}
        </Text>
        <ChevronDown aria-hidden size={18} color={colors.muted} />
      </Touchable>
      {open && (
        <Dialog
          title={label}
          onClose={close}
          actions={
            <>
              {onClear && <Button kind="outlined" label={t.all} onPress={() => closing(onClear)(undefined)} />}
              <Button kind="outlined" label={t.close} onPress={close} />
            </>
          }
        >
          {children(closing)}
        </Dialog>
      )}
    </>
  );
}

interface SelectProps<Value> {
  label: string;
  value: Value | undefined;
  onChange(value: Value | undefined): void;
  /** There is always a choice, so "All" is not offered. */
  required?: boolean;
}

export function Select<Value>({
  label,
  value,
  onChange,
  required,
  choices,
}: SelectProps<Value> & { choices: readonly Choice<Value>[] }) {
  const chosen = choices.find((choice) => choice.value === value)?.label;
  return (
    <Dropdown label={label} chosen={chosen} onClear={required ? undefined : () => onChange(undefined)}>
      {(closing) => <Chips label={label} choices={choices} value={value} onChange={closing(onChange)} />}
    </Dropdown>
  );
}

export function YearStepper({
  year,
  label = String(year),
  onChange,
}: {
  year: number;
  label?: string;
  onChange(year: number): void;
}) {
  return (
    <Row gap="xs" style={{ justifyContent: "center" }}>
      <Button kind="quiet" iconOnly icon={ChevronLeft} label={String(year - 1)} onPress={() => onChange(year - 1)} />
      <Text variant="heading">{label}</Text>
      <Button kind="quiet" iconOnly icon={ChevronRight} label={String(year + 1)} onPress={() => onChange(year + 1)} />
    </Row>
  );
}

export function MonthSelect({ label, value, onChange, required }: SelectProps<Month>) {
  const language = useLanguage();
  const [year, setYear] = useState(Number((value ?? japanMonth(Date.now())).slice(0, 4)));
  const months = Array.from({ length: 12 }, (_, at) => `${year}-${String(at + 1).padStart(2, "0")}`);
  const choices = months.map((month) => ({
    value: month,
    label: formatMonth(month, language).replace(/ ?\d{4}年?/, ""),
  }));
  return (
    <Dropdown
      label={label}
      chosen={value && formatMonth(value, language)}
      onClear={required ? undefined : () => onChange(undefined)}
    >
      {(closing) => (
        <>
          <YearStepper year={year} onChange={setYear} />
          <Chips label={label} choices={choices} value={value} onChange={closing(onChange)} />
        </>
      )}
    </Dropdown>
  );
}
