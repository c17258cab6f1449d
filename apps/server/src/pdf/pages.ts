const library = () => import("@cantoo/pdf-lib");

export async function isPdf(bytes: Uint8Array) {
  const { PDFDocument } = await library();
  try {
    return (
      Buffer.from(bytes.subarray(0, 5)).toString() === "%PDF-" && (await PDFDocument.load(bytes)).getPageCount() > 0
    );
  } catch {
    return false;
  }
}

/** One file to print, in which each document keeps its own page numbers. */
export async function mergePdfs<T>(items: readonly T[], pdfOf: (item: T) => Promise<Uint8Array>) {
  const { PDFDocument } = await library();
  const merged = await PDFDocument.create();
  for (const item of items) {
    const one = await PDFDocument.load(await pdfOf(item));
    for (const page of await merged.copyPages(one, one.getPageIndices())) merged.addPage(page);
  }
  return merged.save();
}
