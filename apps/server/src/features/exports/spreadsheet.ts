import { Readable } from "node:stream";
import type { SheetFormat } from "@game-meat/contract/exports";
import type { Download } from "../../http/handlers";
import { csv } from "./csv";
import type { Rows } from "./sheet";
import { xlsx } from "./xlsx";

export const sheetDownload = (name: string, format: SheetFormat, rows: Rows): Download => ({
  content: Readable.from({ csv, xlsx }[format](rows), { objectMode: false }),
  fileName: `${name}.${format}`,
});
