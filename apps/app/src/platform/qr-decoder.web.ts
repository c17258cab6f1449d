export function prepareDecoder() {
  // Left alone, the decoder comes from a CDN, and scanning fails in silence where that is out of reach.
  // On demand, as the camera does. Imported both ways, it would join the download that every screen starts with.
  void import("barcode-detector").then(({ prepareZXingModule }) =>
    prepareZXingModule({ overrides: { locateFile: (name: string) => `/vendor/${name}` } }),
  );
  return isSecureContext;
}
