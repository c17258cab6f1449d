import { urlOf } from "@game-meat/contract/core/route";
import { systemApi } from "@game-meat/contract/system";
import { type Derive, sameSecret } from "../keys";

const WINDOW_SECONDS = 15 * 60;

interface Link {
  expires: number;
  saveAs?: string;
}

const sign = (derive: Derive, key: string, { expires, saveAs }: Link) =>
  derive("file link", JSON.stringify([key, expires, saveAs])).toString("base64url");

/** A path that serves the file for 15 to 30 minutes. It stays the same within a window, so browsers can cache it. */
export function fileLink(derive: Derive, key: string, saveAs?: string) {
  const [folder, name] = key.split("/");
  const link = { expires: (Math.floor(Date.now() / 1000 / WINDOW_SECONDS) + 2) * WINDOW_SECONDS, saveAs };
  return urlOf(systemApi.file, { params: { folder, name }, query: { ...link, signature: sign(derive, key, link) } });
}

export const isLiveLink = (derive: Derive, key: string, link: Link & { signature: string }) =>
  sameSecret(link.signature, sign(derive, key, link)) && link.expires * 1000 > Date.now();
