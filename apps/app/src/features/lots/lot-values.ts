import type { CaptureSummary } from "@game-meat/contract/capture-record";
import type { Lot } from "@game-meat/contract/lots";
import { MEAT_USE_NAMES, type MeatUse } from "@game-meat/domain/animals";
import { formatDay, japanDay } from "@game-meat/domain/calendar";
import { PROCESS_NAMES, type Process, STORAGE_NAMES, type Storage } from "@game-meat/domain/lots";
import { formatKg, gramsSoFar, kgText, parseWeight, sum, weightOrNothing } from "@game-meat/domain/units";
import type { Language } from "@game-meat/domain/wording";
import type { Take } from "../../forms/check-request";
import { animalName } from "../captures/animal-heading";
import { captureText } from "../captures/text";
import { lotText } from "./text";

export interface LotValues {
  productName: string;
  producedOn: string;
  /** Empty for the sum of what the animals gave. */
  grams: string;
  use: MeatUse;
  process: Process | "";
  expiresOn: string;
  storage: Storage | "";
  metalDetected: boolean;
  sources: { captureId: string; name: string; grams: string }[];
}

/** Both forms hold a list, so that they share their fields: making has several lots and correcting has one. */
export interface LotsValues {
  revision?: number;
  lots: LotValues[];
}

export const sourceOf = (capture: CaptureSummary, language: Language, grams = "") => ({
  captureId: capture.id,
  name: `${captureText[language].tag(capture.reception?.tagNumber ?? 0)} ${animalName(capture, language)}`,
  grams,
});

/** Starts with all that the animal has left, less what the form's other lots already take from it. */
export function newSourceOf(capture: CaptureSummary, language: Language, lots: LotValues[] = []) {
  const draws = lots.flatMap(({ sources }) => sources.filter(({ captureId }) => captureId === capture.id));
  const left = (capture.butchering?.leftGrams ?? 0) - drawnBy({ sources: draws });
  return sourceOf(capture, language, left > 0 ? kgText(left) : "");
}

export const blankLot = (): LotValues => ({
  productName: "",
  producedOn: japanDay(Date.now()),
  grams: "",
  use: "food",
  process: "",
  expiresOn: "",
  storage: "",
  metalDetected: false,
  sources: [],
});

export const valuesOfLot = (lot: Lot, language: Language): LotValues => ({
  productName: lot.productName,
  producedOn: lot.producedOn,
  grams: kgText(lot.grams),
  use: lot.use,
  process: lot.process ?? "",
  expiresOn: lot.expiresOn ?? "",
  storage: lot.storage ?? "",
  metalDetected: lot.metalDetected,
  sources: lot.sources.map(({ capture, grams }) => sourceOf(capture, language, kgText(grams))),
});

export const drawnBy = ({ sources }: Pick<LotValues, "sources">) =>
  sum(sources.map(({ grams }) => gramsSoFar(grams) ?? 0));

export function lotBody(lot: LotValues, at: number, take: Take) {
  if (lot.sources.length === 0)
    take(`lots.${at}.sources`, { problem: { en: "Add at least one animal", ja: "個体を1頭以上追加してください" } });
  return {
    ...lot,
    sources: lot.sources.map(({ captureId, grams }, place) => ({
      captureId,
      grams: take(`lots.${at}.sources.${place}.grams`, parseWeight(grams)),
    })),
    grams: lot.grams.trim() ? take(`lots.${at}.grams`, parseWeight(lot.grams)) : drawnBy(lot) || 1,
    process: lot.process || null,
    expiresOn: lot.expiresOn || null,
    storage: lot.storage || null,
  };
}

export function lotRows(lot: LotValues, language: Language) {
  const t = lotText[language];
  return [
    { label: t.productName, value: lot.productName },
    { label: t.grams, value: weightOrNothing(lot.grams) || formatKg(drawnBy(lot)) },
    { label: t.producedOn, value: lot.producedOn && formatDay(lot.producedOn, language) },
    { label: t.use, value: MEAT_USE_NAMES[lot.use][language] },
    { label: t.process, value: lot.process && PROCESS_NAMES[lot.process][language] },
    { label: t.expiresOn, value: lot.expiresOn && formatDay(lot.expiresOn, language) },
    { label: t.storage, value: lot.storage && STORAGE_NAMES[lot.storage][language] },
    { label: t.metalDetection, value: lot.metalDetected ? t.yes : "" },
    ...lot.sources.map(({ name, grams }) => ({ label: name, value: weightOrNothing(grams) })),
  ];
}
