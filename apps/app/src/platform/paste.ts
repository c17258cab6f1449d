/** A phone has no spreadsheet beside it to paste from. */
export const catchPastedBlock = (_onBlock: (rows: string[][]) => void) => () => {};
