import { refusals } from "./core/refusal";

export const changeLogApi = {};

export const changeLogRefusals = refusals({});
