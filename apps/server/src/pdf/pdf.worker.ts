// Rendering takes whole tenths of a second, so it stays off the thread that answers requests.
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { type MessagePort, parentPort } from "node:worker_threads";
import type { Printable } from "@game-meat/domain/print/paper";
import { PdfRenderer } from "takumi-pdf";

const port = parentPort as MessagePort;
const { resolve } = createRequire(import.meta.url);
const renderer = new PdfRenderer();
// The renderer takes its own copy, so these bytes need not be kept.
for (const weight of ["400Regular", "700Bold"])
  await renderer.registerFont(
    readFileSync(resolve(`@expo-google-fonts/noto-sans-jp/${weight}/NotoSansJP_${weight}.ttf`)),
  );

const pixels = (mm: number) => (mm * 96) / 25.4;
const PAGE_NUMBERS = `<div style="width:100%;text-align:center;font-size:8pt"><span class="pageNumber"></span> / <span class="totalPages"></span></div>`;

port.on("message", ({ title, language, sheet, html }: Printable) =>
  // The renderer ignores @page, so the sheet is given again as options.
  renderer
    .render(html, {
      size: { width: pixels(sheet.widthMm), height: pixels(sheet.heightMm) },
      margin: pixels(sheet.marginMm),
      footer: sheet.numbered && PAGE_NUMBERS,
      metadata: { title },
      lang: language,
      uncoveredText: "placeholder",
    })
    .then((pdf) => port.postMessage(pdf)),
);
