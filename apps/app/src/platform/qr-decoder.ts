/** Phones decode by themselves. Returns whether a camera may be used at all. */
export const prepareDecoder = () => true;
