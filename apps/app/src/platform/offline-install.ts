/** A phone build carries its code with it, and its store brings updates. */
export const installOffline = (_onUpdate: (apply: () => void) => void) => {};
