import { del, get, set } from "idb-keyval";
import type { photoShelf as onPhones } from "./photo-shelf";

const keyOf = (id: string) => `photo ${id}`;

export const photoShelf: typeof onPhones = {
  keep: async (id, uri) => set(keyOf(id), new Uint8Array(await (await fetch(uri)).arrayBuffer())),
  async uriOf(id) {
    const bytes = await get<Uint8Array<ArrayBuffer>>(keyOf(id));
    return bytes && URL.createObjectURL(new Blob([bytes], { type: "image/jpeg" }));
  },
  bytesOf: (id) => get(keyOf(id)),
  forget: (id) => del(keyOf(id)),
};
