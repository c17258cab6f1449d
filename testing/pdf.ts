import { execFileSync } from "node:child_process";

export const textOf = (pdf) =>
  execFileSync("pdftotext", ["-layout", "-", "-"], { input: pdf, encoding: "utf8", maxBuffer: 2 ** 26 });

export const pagesOf = (pdf) => textOf(pdf).split("\f").slice(0, -1);

/** The first page, as a PNG. */
export const pictureOf = (pdf, dpi = 150) =>
  execFileSync("pdftoppm", ["-png", "-singlefile", "-r", `${dpi}`, "-"], { input: pdf, maxBuffer: 2 ** 26 });
