import { refusals } from "./core/refusal";

export const applicationsApi = {};

export const applicationRefusals = refusals({});
