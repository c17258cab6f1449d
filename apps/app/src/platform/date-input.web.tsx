import { isInstant, japanDay, japanInstant, japanTime } from "@game-meat/domain/calendar";
import type { CSSProperties } from "react";
import { useInputStyle } from "../ui/input-style";
import type { DateInputProps } from "./date-input";

export function DateInput({ label, value, onChange, withTime, invalid }: DateInputProps) {
  const style = {
    ...useInputStyle(invalid),
    borderStyle: "solid",
    boxSizing: "border-box",
    fontFamily: "system-ui, sans-serif",
    width: "100%",
  };
  const wallClock = isInstant(value) ? `${japanDay(value)}T${japanTime(value)}` : value.slice(0, 16);
  return (
    <input
      type={withTime ? "datetime-local" : "date"}
      aria-label={label}
      aria-invalid={invalid}
      // Without a maximum, browsers take six digits for the year.
      max={withTime ? "2999-12-31T23:59" : "2999-12-31"}
      value={wallClock}
      onChange={({ target: { value: typed } }) =>
        onChange(withTime && typed ? japanInstant(typed.slice(0, 10), typed.slice(11, 16)) : typed)
      }
      style={style as CSSProperties}
    />
  );
}
