import { createStore } from "../store";
import { storage } from "./storage";

const KEY = "server address";
const address = createStore<string>(process.env.EXPO_PUBLIC_SERVER_URL ?? "");

export const serverAddress = address.get;

export const restoreServerAddress = async () => address.set((await storage.read<string>(KEY)) ?? address.get());

/** One phone build serves any processor, so its server is a choice. Null in a browser, which has come from one. */
export const serverChoice: { use(): string; set(origin: string): Promise<void> } | null = {
  use: address.use,
  set(origin) {
    address.set(origin);
    return storage.write(KEY, origin);
  },
};
