import { type ImportProblem, importRefusals } from "@game-meat/contract/imports";
import type { PriceList } from "@game-meat/contract/prices";
import { SPECIES, SPECIES_NAMES, type Species } from "@game-meat/domain/animals";
import { MAX_YEN_PER_KG } from "@game-meat/domain/price";
import { parseYen } from "@game-meat/domain/units";
import type { Language, Wording } from "@game-meat/domain/wording";
import type { Cell } from "../exports/sheet";
import { headingKey, looseKey, readTable } from "./read-table";

const HEADINGS = { species: { en: "Species", ja: "獣種" }, part: { en: "Part", ja: "部位" } };
const OTHER_SPELLINGS: Record<Species, string[]> = {
  deer: ["鹿", "しか", "ニホンジカ", "エゾシカ"],
  boar: ["猪", "いのしし", "wild boar"],
  bear: ["熊", "くま"],
  other: [],
};

const REMARKS = ["備考", "メモ", "Remarks", "Notes", "Note"];
/** The only note that a rank's heading may carry. One like 税込 or 円/100g changes what the figures mean. */
const OUR_UNIT = /[([【](円|¥|yen|単価|税抜き?|税別|beforetax|per|1?kg|あたり|[/,、])+[)\]】]$/;

const PROBLEMS = {
  rank: {
    en: "No active rank has this name. A column holds one rank's yen per kg, before tax",
    ja: "この名前の有効なランクはありません。各列はランクごとの 1 kg あたりの税抜単価にしてください",
  },
  species: { en: "Enter deer, boar, bear or other", ja: "シカ、イノシシ、クマ、その他のいずれかにしてください" },
  part: { en: "This species has no active part of this name", ja: "この獣種に、この名前の有効な部位はありません" },
  twice: { en: "This is in the file twice", ja: "ファイルの中で重複しています" },
  spill: {
    en: "This cell has no heading. Is a price like 3,000 missing its quotes?",
    ja: "見出しのない列に値があります。3,000 のようなカンマが区切りになっていないか確認してください",
  },
};

const names = (cell: string, ...known: string[]) =>
  known.some((name) => looseKey(name) === looseKey(cell) || looseKey(name) === headingKey(cell));
const placeOf = (cells: string[], { en, ja }: Wording) => cells.findIndex((cell) => names(cell, en, ja));

/** A row a part, a column a rank. */
export function priceGrid({ ranks, partTypes, prices }: PriceList, language: Language): Cell[][] {
  const active = ranks.filter((rank) => rank.active);
  const parts = SPECIES.flatMap((species) => partTypes.filter((part) => part.active && part.species === species));
  const priceOf = (rankId: string, partTypeId: string) =>
    prices.find((cell) => cell.rankId === rankId && cell.partTypeId === partTypeId)?.yenPerKg ?? null;
  return [
    [HEADINGS.species[language], HEADINGS.part[language], ...active.map(({ name }) => name)],
    ...parts.map((part) => [
      SPECIES_NAMES[part.species][language],
      part.name,
      ...active.map((rank) => priceOf(rank.id, part.id)),
    ]),
  ];
}

export async function readPrices(bytes: Uint8Array, { ranks, partTypes }: PriceList, language: Language) {
  const table = await readTable(bytes, (cells) =>
    Number(placeOf(cells, HEADINGS.species) >= 0 && placeOf(cells, HEADINGS.part) >= 0),
  );
  if (!table) throw importRefusals.no_heading({ needed: `${HEADINGS.species[language]}, ${HEADINGS.part[language]}` });
  const { heading, headingRow, rows } = table;
  const [speciesAt, partAt] = [placeOf(heading, HEADINGS.species), placeOf(heading, HEADINGS.part)];

  const errors: ImportProblem[] = [];
  const report = (row: number, column: number, problem: Wording) =>
    void errors.push({ row, column: heading[column] ?? "", message: problem[language] });
  const seen = new Set<string>();
  const isRepeat = (id: string) => seen.size === seen.add(id).size;

  const rankOf = (key: string) => ranks.find(({ name, active }) => active && looseKey(name) === key);
  const columns = heading.flatMap((title, at) => {
    if (!title || at === speciesAt || at === partAt || names(title, ...REMARKS)) return [];
    const rank = rankOf(looseKey(title)) ?? rankOf(looseKey(title).replace(OUR_UNIT, ""));
    return !rank || isRepeat(rank.id)
      ? (report(headingRow, at, rank ? PROBLEMS.twice : PROBLEMS.rank) ?? [])
      : [{ at, rankId: rank.id }];
  });

  // Merged cells name a species on its first row only.
  let speciesCell = "";
  const prices = rows.flatMap(({ row, cells }) => {
    speciesCell = cells[speciesAt] || speciesCell;
    const species = SPECIES.find((each) =>
      names(speciesCell, SPECIES_NAMES[each].en, SPECIES_NAMES[each].ja, ...OTHER_SPELLINGS[each]),
    );
    const part = partTypes.find(
      (each) => each.active && each.species === species && looseKey(each.name) === looseKey(cells[partAt] ?? ""),
    );
    if (!species) return report(row, speciesAt, PROBLEMS.species) ?? [];
    if (!part || isRepeat(part.id)) return report(row, partAt, part ? PROBLEMS.twice : PROBLEMS.part) ?? [];
    if (cells.some((cell, at) => cell && !heading[at])) return report(row, -1, PROBLEMS.spill) ?? [];

    return columns.flatMap(({ at, rankId }) => {
      const typed = (cells[at] ?? "").replace(/^[-－—ー]$|(?<=\d)\.0{1,2}$/, "");
      const price = typed ? parseYen(typed, { max: MAX_YEN_PER_KG }) : { value: null, problem: undefined };
      return price.problem
        ? (report(row, at, price.problem) ?? [])
        : [{ rankId, partTypeId: part.id, yenPerKg: price.value }];
    });
  });
  return { prices, errors };
}
