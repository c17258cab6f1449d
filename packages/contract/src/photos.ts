import { refusals } from "./core/refusal";

export const photosApi = {};

export const photoRefusals = refusals({});
