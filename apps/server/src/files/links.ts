import { urlOf } from "@game-meat/contract/core/route";
import { systemApi } from "@game-meat/contract/system";
import { type Derive, sameSecret } from "../keys";

interface Link {
  expires: number;
  saveAs?: string;
}

const sign = (derive: Derive, subject: string, { expires, saveAs }: Link) =>
  derive("link", JSON.stringify([subject, expires, saveAs])).toString("base64url");

/** A link's query. It lasts between one and two windows and stays the same within one, so browsers can cache it. */
export function signLink(
  derive: Derive,
  subject: string,
  { saveAs, windowSeconds = 15 * 60 }: { saveAs?: string; windowSeconds?: number },
) {
  const link = { expires: (Math.floor(Date.now() / 1000 / windowSeconds) + 2) * windowSeconds, saveAs };
  return { ...link, signature: sign(derive, subject, link) };
}

export function fileLink(derive: Derive, key: string, saveAs?: string) {
  const [folder, name] = key.split("/");
  return urlOf(systemApi.file, { params: { folder, name }, query: signLink(derive, key, { saveAs }) });
}

export const isLiveLink = (derive: Derive, subject: string, link: Link & { signature: string }) =>
  sameSecret(link.signature, sign(derive, subject, link)) && link.expires * 1000 > Date.now();
