import { useDeferredValue, useState } from "react";
import { TextBox } from "./text-box";

/** A search field, and what to search for. Reads that use it should keep their previous data while typing goes on. */
export function useSearchBox(label: string, initial = "") {
  const [typed, setTyped] = useState(initial);
  const box = (
    <TextBox
      label={label}
      placeholder={label}
      value={typed}
      onChangeText={setTyped}
      inputMode="search"
      maxLength={100}
    />
  );
  return [useDeferredValue(typed).trim() || undefined, box] as const;
}
