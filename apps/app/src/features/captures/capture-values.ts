// A capture as its form holds it, and the ways from there to a request and to words.
import type { Capture } from "@game-meat/contract/capture-record";
import { captureRefusals, type Habits } from "@game-meat/contract/captures";
import {
  AGE_CLASS_NAMES,
  type AgeClass,
  METHOD_NAMES,
  type Method,
  PURPOSE_NAMES,
  type Purpose,
  SEX_NAMES,
  type Sex,
  type Species,
  speciesName,
} from "@game-meat/domain/animals";
import { formatInstant } from "@game-meat/domain/calendar";
import { CODE_ENTROPY_BYTES, codeFromBytes } from "@game-meat/domain/codes";
import { answered, type Hygiene } from "@game-meat/domain/hygiene";
import { kgText, parseWeight, weightOrNothing } from "@game-meat/domain/units";
import type { Language } from "@game-meat/domain/wording";
import type { Take } from "../../forms/check-request";
import type { Position } from "../../platform/location";
import { hygieneRows } from "../safety/hygiene-rows";
import { captureText } from "./text";

export interface CaptureValues {
  revision?: number;
  code: string;
  species: Species | "";
  speciesOther: string;
  capturedAt: string;
  placeName: string;
  position: Position | null;
  method: Method | "";
  sex: Sex;
  ageClass: AgeClass;
  estimatedGrams: string;
  notes: string;
  photoIds: string[];
  municipality: string;
  purpose: Purpose | "";
  meshOverride: string;
  hygiene: Hygiene;
}

export const positionOf = ({ lat, lng }: { lat: number | null; lng: number | null }) =>
  lat === null || lng === null ? null : { lat, lng };

export const formatPosition = (position: Position | null) =>
  position ? `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}` : "";

/** Starts from what tends to repeat. What differs from animal to animal starts as unknown, never as a guess. */
export const newCaptureValues = (last?: Habits["last"]): CaptureValues => ({
  code: codeFromBytes(crypto.getRandomValues(new Uint8Array(CODE_ENTROPY_BYTES))),
  species: last?.species ?? "",
  speciesOther: last?.speciesOther ?? "",
  capturedAt: new Date().toISOString(),
  placeName: "",
  position: null,
  method: last?.method ?? "",
  sex: "unknown",
  ageClass: "unknown",
  estimatedGrams: "",
  notes: "",
  photoIds: [],
  municipality: last?.municipality ?? "",
  purpose: last?.purpose ?? "",
  meshOverride: "",
  hygiene: {},
});

export function valuesOfCapture(capture: Capture): CaptureValues {
  const { revision, code, species, capturedAt, placeName, method, sex, ageClass, estimatedGrams, notes, photoIds } =
    capture;
  const typed = {
    speciesOther: capture.speciesOther ?? "",
    municipality: capture.municipality ?? "",
    purpose: capture.purpose ?? ("" as const),
    meshOverride: capture.meshOverride ?? "",
    hygiene: capture.hygiene,
    estimatedGrams: estimatedGrams ? kgText(estimatedGrams) : "",
  };
  return {
    revision,
    code,
    species,
    capturedAt,
    placeName,
    position: positionOf(capture),
    method,
    sex,
    ageClass,
    notes,
    photoIds,
    ...typed,
  };
}

export function captureBody(values: CaptureValues, take: Take) {
  const { code, capturedAt, placeName, position, sex, ageClass, notes, photoIds } = values;
  if (!position && !placeName.trim()) take("placeName", { problem: captureRefusals.place_missing.definition });
  return {
    code,
    capturedAt,
    placeName,
    sex,
    ageClass,
    notes,
    photoIds,
    // The route's shape refuses an empty choice.
    species: values.species as Species,
    method: values.method as Method,
    speciesOther: values.species === "other" ? values.speciesOther : null,
    municipality: values.municipality || null,
    purpose: values.purpose || null,
    meshOverride: values.meshOverride.trim() || null,
    hygiene: answered(values.hygiene),
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    estimatedGrams: values.estimatedGrams.trim() ? take("estimatedGrams", parseWeight(values.estimatedGrams)) : null,
  };
}

export function captureRows(values: CaptureValues, language: Language) {
  const t = captureText[language];
  const { species, speciesOther, capturedAt, method, photoIds } = values;
  return [
    { label: t.species, value: species && speciesName({ species, speciesOther }, language) },
    { label: t.capturedAt, value: capturedAt && formatInstant(capturedAt, language) },
    { label: t.placeName, value: values.placeName },
    { label: t.position, value: formatPosition(values.position) },
    { label: t.municipality, value: values.municipality },
    { label: t.meshCode, value: values.meshOverride },
    { label: t.purpose, value: values.purpose && PURPOSE_NAMES[values.purpose][language] },
    { label: t.method, value: method && METHOD_NAMES[method][language] },
    { label: t.sex, value: SEX_NAMES[values.sex][language] },
    { label: t.ageClass, value: AGE_CLASS_NAMES[values.ageClass][language] },
    { label: t.estimatedGrams, value: weightOrNothing(values.estimatedGrams) },
    { label: t.notes, value: values.notes },
    { label: t.photos, value: photoIds.length > 0 ? t.photoCount(photoIds.length) : "" },
    ...hygieneRows(values.hygiene, language),
  ];
}
