import { Zip, ZipDeflate } from "fflate";

export interface ZipEntry {
  name: string;
  content: Iterable<string | Uint8Array> | AsyncIterable<string | Uint8Array>;
}

/** A zip that is written only as fast as it is read, so its size costs no memory. */
export async function* zipOf(entries: Iterable<ZipEntry> | AsyncIterable<ZipEntry>) {
  const written: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    written.push(bytes);
  });
  for await (const { name, content } of entries) {
    const file = new ZipDeflate(name, { level: 1 });
    zip.add(file);
    for await (const chunk of content) {
      file.push(typeof chunk === "string" ? Buffer.from(chunk) : chunk);
      yield* written.splice(0);
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
  yield* written;
}
