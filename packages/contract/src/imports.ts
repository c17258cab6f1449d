import { refusals } from "./core/refusal";

export const importsApi = {};

export const importRefusals = refusals({});
