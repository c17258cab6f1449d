import { type MeatUse, SPECIES, type Species } from "@game-meat/domain/animals";
import type { Language, Wording } from "@game-meat/domain/wording";
import type { Transaction } from "../../db/sql";

const RANKS: { name: Wording; criteria: Wording; use: MeatUse }[] = [
  {
    name: { en: "Prime", ja: "極上" },
    criteria: {
      en: "Head or neck shot, bled at once, no bruising",
      ja: "頭・首への着弾。すぐに放血され、打ち身がない",
    },
    use: "food",
  },
  {
    name: { en: "Choice", ja: "上" },
    criteria: { en: "Well bled, slight damage", ja: "放血が十分で、損傷がわずか" },
    use: "food",
  },
  {
    name: { en: "Standard", ja: "並" },
    criteria: { en: "Fit for food, with some damage", ja: "食用にできるが、一部に損傷がある" },
    use: "food",
  },
  {
    name: { en: "Pet food", ja: "ペット用" },
    criteria: { en: "Not for human food", ja: "人の食用には向かない" },
    use: "petFood",
  },
];

const WHOLE_CARCASS = { en: "Whole carcass", ja: "一頭買い" };
const loin = { en: "Loin", ja: "ロース" };
const thigh = { en: "Thigh", ja: "モモ" };
const shoulder = { en: "Shoulder", ja: "カタ" };
const belly = { en: "Belly", ja: "バラ" };
const COMMON_PARTS = [loin, thigh, shoulder, { en: "Neck", ja: "ネック" }, { en: "Shank", ja: "スネ" }];

const PARTS: Record<Species, Wording[]> = {
  deer: COMMON_PARTS,
  boar: [...COMMON_PARTS, { en: "Shoulder loin", ja: "肩ロース" }, belly, { en: "Fillet", ja: "ヒレ" }],
  bear: [loin, thigh, shoulder, belly],
  other: [{ en: "Meat", ja: "精肉" }],
};

const TAX_RATES = [
  { use: "food", effectiveFrom: "2019-10-01", percent: 8 },
  { use: "petFood", effectiveFrom: "2019-10-01", percent: 10 },
];

/** Ranks, parts and tax rates to start from. Prices are the processor's own, so none is given. */
export async function addStarterCatalogue(tx: Transaction, orgId: string, language: Language) {
  const ranks = RANKS.map(({ name, criteria, use }, sortOrder) => ({
    orgId,
    name: name[language],
    criteria: criteria[language],
    use,
    sortOrder,
  }));
  const parts = SPECIES.flatMap((species) =>
    [...PARTS[species], WHOLE_CARCASS].map((name, sortOrder) => ({
      orgId,
      species,
      name: name[language],
      wholeCarcass: name === WHOLE_CARCASS,
      sortOrder,
    })),
  );
  await tx`insert into ranks ${tx(ranks)}`;
  await tx`insert into part_types ${tx(parts)}`;
  await tx`insert into tax_rates ${tx(TAX_RATES.map((rate) => ({ orgId, ...rate })))}`;
}
