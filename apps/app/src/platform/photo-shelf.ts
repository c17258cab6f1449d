import { File, Paths } from "expo-file-system";

const fileOf = (id: string) => new File(Paths.document, `photo-${id}.jpg`);

/** Holds a draft's photos on the device until their capture is saved. */
export const photoShelf = {
  keep: async (id: string, uri: string) => new File(uri).move(fileOf(id)),
  uriOf: async (id: string) => (fileOf(id).exists ? fileOf(id).uri : undefined),
  bytesOf: async (id: string): Promise<Uint8Array | undefined> => (fileOf(id).exists ? fileOf(id).bytes() : undefined),
  async forget(id: string) {
    if (fileOf(id).exists) fileOf(id).delete();
  },
};
