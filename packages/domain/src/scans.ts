// What the QR codes on tags and labels hold, and how any scan is read.

const TAG_PREFIX = "TAG:";

/** A tag's QR differs from the hunter's, so that scanning it opens the next step instead of "already received". */
export const tagPayload = (code: string) => TAG_PREFIX + code;

export const publicLotPath = (publicCode: string) => `/p/${publicCode}`;

/** What a scan or a typed entry points at. */
export function readScan(
  text: string,
): { tagOf: string } | { lotCode: string } | { tagNumber: number } | { code: string } {
  const typed = text.normalize("NFKC").trim();
  const lotCode = /\/p\/([\w-]+)$/.exec(typed)?.[1];
  if (lotCode) return { lotCode };
  if (typed.toUpperCase().startsWith(TAG_PREFIX)) return { tagOf: typed.slice(TAG_PREFIX.length) };
  const tagNumber = /^#?(\d{1,7})$/.exec(typed)?.[1];
  return tagNumber ? { tagNumber: Number(tagNumber) } : { code: typed };
}
