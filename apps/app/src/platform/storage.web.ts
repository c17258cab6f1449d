import { del, get, keys, set } from "idb-keyval";
import type { storage as onPhones } from "./storage";

export const storage: typeof onPhones = { read: get, write: set, remove: del, keys: () => keys<string>() };
