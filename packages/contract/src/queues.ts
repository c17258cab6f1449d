import { refusals } from "./core/refusal";

export const queuesApi = {};

export const queueRefusals = refusals({});
