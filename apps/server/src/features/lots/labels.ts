import { type MeatUse, type Species, speciesName } from "@game-meat/domain/animals";
import { type Day, formatDay } from "@game-meat/domain/calendar";
import { PROCESS_NAMES, type Process, STORAGE_NAMES, type Storage } from "@game-meat/domain/lots";
import { html } from "@game-meat/domain/print/html";
import { A4_TO_CUT, facts, inGroups, printable, qrCode, ROLL } from "@game-meat/domain/print/paper";
import { formatKg, type Grams } from "@game-meat/domain/units";
import type { Language } from "@game-meat/domain/wording";

const WORDS = {
  ja: {
    labels: "ラベル",
    species: "獣種",
    origin: "産地",
    weight: "内容量",
    process: "加工方法",
    producedOn: "加工日",
    expiresOn: "期限",
    storage: "保存方法",
    processor: "加工者",
    metal: "金属探知済み",
    food: "加熱用",
    petFood: "ペット用・食用不可",
    japan: "国産",
  },
  en: {
    labels: "Labels",
    species: "Species",
    origin: "Origin",
    weight: "Net weight",
    process: "Process",
    producedOn: "Processed",
    expiresOn: "Use by",
    storage: "Storage",
    processor: "Processor",
    metal: "Metal detection done",
    food: "Cook through",
    petFood: "Pet food only",
    japan: "Japan",
  },
};

const STYLES = `
.label { display: flex; gap: 1mm; padding: 3mm; font-size: 6.5pt; line-height: 1.25; }
.label th, .label td { padding: 0.35mm 1mm; background: none; font-size: 6.5pt; }
.words { flex: 1; min-width: 0; }
.side { width: 27mm; text-align: center; }
.product { font-size: 10pt; font-weight: 700; }
.warning { border: 1px solid #111; margin-bottom: 1mm; font-size: 8.5pt; font-weight: 700; }
.sheet { display: flex; flex-wrap: wrap; }
.sheet .label { width: 50%; height: 74mm; padding: 6mm 7mm; }`;

interface Label {
  productName: string;
  number: string;
  use: MeatUse;
  grams: Grams;
  process: Process;
  producedOn: Day;
  expiresOn: Day;
  storage: Storage;
  animals: { species: Species; speciesOther: string | null; municipality: string | null }[];
  processor: { name: string; address: string };
  url: string;
}

const MOST_NAMES = 3;

export function lotLabels(lot: Label, paper: "a4" | "roll", count: number, language: Language) {
  const t = WORDS[language];
  const towns = [...new Set(lot.animals.map(({ municipality }) => municipality))];
  const label = html`<div class="label">
    <div class="words">
      <div class="product">${lot.productName}</div>
      ${facts(
        [
          [t.species, [...new Set(lot.animals.map((animal) => speciesName(animal, language)))].join("・")],
          // A list that left a town out would be untrue, so an incomplete or long one gives way to the country.
          [t.origin, towns.includes(null) || towns.length > MOST_NAMES ? t.japan : towns.join("・")],
          [t.weight, formatKg(lot.grams)],
          [t.process, PROCESS_NAMES[lot.process][language]],
          [t.producedOn, formatDay(lot.producedOn, language)],
          [t.expiresOn, formatDay(lot.expiresOn, language)],
          [t.storage, STORAGE_NAMES[lot.storage][language]],
          [t.processor, `${lot.processor.name} ${lot.processor.address}`],
        ],
        16,
      )}
    </div>
    <div class="side">
      ${!(lot.use === "food" && lot.process === "cooked") && html`<div class="warning">${t[lot.use]}</div>`}
      ${qrCode(lot.url, 27)}<div class="strong">${lot.number}</div><div>${t.metal}</div>
    </div>
  </div>`;

  const labels = Array.from({ length: count }, () => label);
  const pages =
    paper === "a4"
      ? inGroups(labels, 8).map((eight) => html`<div class="page sheet">${eight}</div>`)
      : labels.map((one) => html`<div class="page">${one}</div>`);
  return printable(`${t.labels} ${lot.number}`, language, pages, {
    sheet: paper === "a4" ? A4_TO_CUT : ROLL,
    styles: STYLES,
  });
}
