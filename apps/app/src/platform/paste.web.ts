/** Hands over several cells copied from a spreadsheet, which a single field would run together. */
export function catchPastedBlock(onBlock: (rows: string[][]) => void) {
  const listen = (event: ClipboardEvent) => {
    const block = event.clipboardData?.getData("text/plain").replace(/\r?\n$/, "") ?? "";
    if (!/[\t\n]/.test(block)) return;
    event.preventDefault();
    onBlock(block.split(/\r?\n/).map((row) => row.split("\t")));
  };
  document.addEventListener("paste", listen);
  return () => document.removeEventListener("paste", listen);
}
