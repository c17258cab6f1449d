import { useRef } from "react";
import type { ButtonProps } from "../ui/button";

/** A form's second way to save: one that then goes on to the next stage instead of showing the record. */
export function useGoOn(label: string) {
  const wanted = useRef(false);
  return {
    wanted: () => wanted.current,
    button: (form: { submit(): Promise<void> }): ButtonProps => ({
      label,
      async onPress() {
        wanted.current = true;
        await form.submit();
        wanted.current = false;
      },
    }),
  };
}
