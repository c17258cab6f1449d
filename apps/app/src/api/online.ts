import { watchNetwork } from "../platform/network";
import { createStore } from "../store";

export const online = createStore(true);
export const useOnline = online.use;

/** False while reads fail though the device has a network, as on one bar of signal. */
export const serverAnswers = createStore(true);

watchNetwork(online.set);
