import { refusals } from "./core/refusal";

export const mapApi = {};

export const mapRefusals = refusals({});
