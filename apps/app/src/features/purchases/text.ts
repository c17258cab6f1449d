import { defineText } from "../../i18n/language";

export const gradingText = defineText({
  en: {
    confirm: (animal: string) => `Save the purchase of ${animal}?`,
    goOn: "Save and scan next",
    basis: "Bought as",
    parts: "Parts",
    whole: "Whole carcass",
    weights: "Weights",
    noPrice: "No price",
    noPrices: "There are no prices for the reception date. An administrator enters them under Ranks and prices.",
    enterPrices: "Enter prices",
    weighOne: "Enter the weight of at least one part",
    reprice: "Re-price",
    repriceHint: "Uses the prices and tax rate now in force for the reception date.",
    yes: "Yes",
    heavy: (parts: string, carcass: string) =>
      `The parts weigh ${parts}, more than the carcass (${carcass}). Check the decimal points.`,
  },
  ja: {
    confirm: (animal) => `${animal}の買取を保存しますか？`,
    goOn: "保存して次をスキャン",
    basis: "買取方法",
    parts: "部位ごと",
    whole: "一頭買い",
    weights: "計量",
    noPrice: "単価なし",
    noPrices: "受入日の単価がありません。管理者が「ランクと単価」で設定してください。",
    enterPrices: "単価を入力する",
    weighOne: "少なくとも1つの部位の重量を入力してください",
    reprice: "単価を再適用する",
    repriceHint: "受入日に現在適用されている単価と税率で計算し直します。",
    yes: "する",
    heavy: (parts, carcass) =>
      `部位の合計 ${parts} が、と体重量（${carcass}）を超えています。小数点を確認してください。`,
  },
});
