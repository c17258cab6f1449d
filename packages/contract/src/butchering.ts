import { refusals } from "./core/refusal";

export const butcheringApi = {};

export const butcheringRefusals = refusals({});
