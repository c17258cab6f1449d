import { once } from "node:events";
import { Worker } from "node:worker_threads";
import type { Printable } from "@game-meat/domain/print/paper";
import type { Download } from "../http/handlers";
import { workerScript } from "../paths";

/** The fonts hold some 60 MB, which a quiet server can give back. */
const IDLE_MS = 30 * 60_000;

let worker: Worker | undefined;
let idle: NodeJS.Timeout | undefined;
let queue: Promise<unknown> = Promise.resolve();

function release() {
  void worker?.terminate();
  worker = undefined;
}

async function renderNow(printable: Printable): Promise<Uint8Array> {
  clearTimeout(idle);
  worker ??= new Worker(workerScript("pdf"), { resourceLimits: { maxYoungGenerationSizeMb: 4 } });
  worker.ref();
  worker.postMessage(printable);
  try {
    return (await once(worker, "message"))[0];
  } catch (error) {
    release();
    throw error;
  } finally {
    worker?.unref();
    idle = setTimeout(release, IDLE_MS).unref();
  }
}

/** One at a time, in the order asked. */
export function renderPdf(printable: Printable) {
  const rendered = queue.then(() => renderNow(printable));
  queue = rendered.catch(() => {});
  return rendered;
}

export const pdfDownload = async (printable: Printable): Promise<Download> => ({
  content: await renderPdf(printable),
  fileName: `${printable.title}.pdf`,
});
