/** A phone gives a barcode reader's keys to the focused field alone, so there is nothing to catch. */
export const catchStrayKeys = (_focusField: () => void) => () => {};
