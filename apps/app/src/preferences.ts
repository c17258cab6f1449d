import { storage } from "./platform/storage";
import { createStore } from "./store";

/** A choice that belongs to the device, not to a person. */
export function preference<T>(name: string, initial: T) {
  const store = createStore(initial);
  void storage.read<T>(name).then((kept) => kept === undefined || store.set(kept));
  return {
    get: store.get,
    use: store.use,
    set(value: T) {
      store.set(value);
      void storage.write(name, value);
    },
  };
}
