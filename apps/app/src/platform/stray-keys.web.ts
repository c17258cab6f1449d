/** A keyboard-style barcode reader just types. Its first key moves the focus, so the whole code lands in the field. */
export function catchStrayKeys(focusField: () => void) {
  const listen = ({ key, target, ctrlKey, metaKey }: KeyboardEvent) => {
    const inField = target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
    if (/^\w$/.test(key) && !inField && !ctrlKey && !metaKey) focusField();
  };
  addEventListener("keydown", listen);
  return () => removeEventListener("keydown", listen);
}
