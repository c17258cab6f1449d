import type { Download } from "../api/http";
import type { files as onPhones } from "./files";

const LINK_LIFETIME_MS = 10 * 60_000;

const fileOf = ({ bytes, fileName, mediaType }: Download) =>
  new File([bytes as BlobPart], fileName, { type: mediaType });

function linkTo(download: Download) {
  const url = URL.createObjectURL(fileOf(download));
  setTimeout(() => URL.revokeObjectURL(url), LINK_LIFETIME_MS);
  return url;
}

const save = async (download: Download) =>
  Object.assign(document.createElement("a"), { href: linkTo(download), download: download.fileName }).click();

export const files: typeof onPhones = {
  viaShareSheet: false,
  renderA4: null,
  save,

  async mail(download) {
    const shared = { files: [fileOf(download)] };
    if (navigator.canShare?.(shared)) return navigator.share(shared).catch(() => {});
    // A mailto link cannot carry a file, so it is downloaded to be attached.
    await save(download);
    open(`mailto:?subject=${encodeURIComponent(download.fileName)}`, "_self");
  },

  async print(download) {
    // Phones' browsers have no viewer to print from.
    if (!navigator.pdfViewerEnabled || matchMedia("(pointer: coarse)").matches) return save(download);
    const frame = Object.assign(document.createElement("iframe"), { src: linkTo(download), hidden: true });
    frame.onload = () => frame.contentWindow?.print();
    document.body.append(frame);
    setTimeout(() => frame.remove(), LINK_LIFETIME_MS);
  },
};
