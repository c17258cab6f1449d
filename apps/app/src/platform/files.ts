import { File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import type { Download } from "../api/http";

function onDisk({ bytes, fileName }: Download) {
  const file = new File(Paths.cache, fileName.replace(/[/\\]/g, "-"));
  file.create({ overwrite: true });
  file.write(bytes);
  return file.uri;
}

const share = (download: Download) => shareAsync(onDisk(download), { mimeType: download.mediaType.split(";")[0] });

const points = (mm: number) => Math.round((mm * 72) / 25.4);
const MARGIN = points(15);

export const files = {
  /** On a phone, the share sheet is how a file is kept, sent and mailed. */
  viaShareSheet: true,
  save: share,
  mail: share,
  // iOS rejects when the person closes the dialog.
  print: (download: Download) => printAsync({ uri: onDisk(download) }).catch(() => {}),

  /** Null where the device cannot make a PDF. Left to itself it would use US Letter, and iOS would ignore the page's margins. */
  renderA4: (async (html: string) => {
    const margins = { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN };
    const { uri } = await printToFileAsync({ html, width: points(210), height: points(297), margins });
    return new File(uri).bytes();
  }) as ((html: string) => Promise<Uint8Array>) | null,
};
