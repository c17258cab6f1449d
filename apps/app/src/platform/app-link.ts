/** This is the app already. */
export const appLinkTo = (_path: string): (() => void) | undefined => undefined;
