import { watchNetwork } from "../platform/network";
import { createStore } from "../store";

export const online = createStore(true);
export const useOnline = online.use;

watchNetwork(online.set);
