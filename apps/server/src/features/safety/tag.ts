import { type Species, speciesName } from "@game-meat/domain/animals";
import { formatInstant, type Instant } from "@game-meat/domain/calendar";
import { formatCode } from "@game-meat/domain/codes";
import { html } from "@game-meat/domain/print/html";
import { printable, qrCode, ROLL } from "@game-meat/domain/print/paper";
import { tagPayload } from "@game-meat/domain/scans";
import { formatKg, type Grams } from "@game-meat/domain/units";
import type { Language } from "@game-meat/domain/wording";

const WORDS = {
  ja: { tag: "個体タグ", receivedAt: "受入", carcass: "と体" },
  en: { tag: "Tag", receivedAt: "Received", carcass: "Carcass" },
};

const STYLES =
  ".tag { display: flex; align-items: center; gap: 1mm; padding: 8mm 3mm 3mm; font-size: 10pt; line-height: 1.25; }";

interface Tagged {
  code: string;
  species: Species;
  speciesOther: string | null;
  reception: { tagNumber: number; receivedAt: Instant; carcassGrams: Grams };
}

export function animalTag({ reception, ...animal }: Tagged, language: Language) {
  const t = WORDS[language];
  const tag = html`<div class="tag">
    <div style="flex:1;min-width:0">
      <div class="strong" style="font-size:40pt;line-height:1.1">${reception.tagNumber}</div>
      <div class="strong">${speciesName(animal, language)} · ${t.carcass} ${formatKg(reception.carcassGrams)}</div>
      <div class="small">${t.receivedAt} ${formatInstant(reception.receivedAt, language)}</div>
      <div>${formatCode(animal.code)}</div>
    </div>
    ${qrCode(tagPayload(animal.code), 42)}
  </div>`;
  return printable(`${t.tag} ${reception.tagNumber}`, language, tag, { sheet: ROLL, styles: STYLES });
}
