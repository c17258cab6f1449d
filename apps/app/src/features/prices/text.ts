import { defineText } from "../../i18n/language";

export const priceText = defineText({
  en: {
    species: "Species",
    rank: "Rank",
    ranks: "Ranks",
    part: "Part",
    parts: "Parts",
    catalogue: "Ranks and parts",
    criteria: "Criteria",
    use: "Use",
    name: "Name",
    effectiveFrom: "Effective from",
    perKg: "Yen per kg, before tax",
  },
  ja: {
    species: "獣種",
    rank: "ランク",
    ranks: "ランク",
    part: "部位",
    parts: "部位",
    catalogue: "ランクと部位",
    criteria: "基準",
    use: "用途",
    name: "名前",
    effectiveFrom: "適用開始日",
    perKg: "1 kg あたりの単価（税抜）",
  },
});
