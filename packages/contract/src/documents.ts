import { refusals } from "./core/refusal";

export const documentsApi = {};

export const documentRefusals = refusals({});
