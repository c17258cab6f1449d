import { prepareZXingModule } from "barcode-detector";

export function prepareDecoder() {
  // Left alone, the decoder comes from a CDN, and scanning fails in silence where that is out of reach.
  prepareZXingModule({ overrides: { locateFile: (name: string) => `/vendor/${name}` } });
  return isSecureContext;
}
