import { refusals } from "./core/refusal";

export const exportsApi = {};

export const exportRefusals = refusals({});
