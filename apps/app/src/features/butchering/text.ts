import { defineText } from "../../i18n/language";

export const butcheringText = defineText({
  en: {
    title: "Butchering",
    weights: "Final weights",
    loss: "Loss",
    lossHint: "Waste. It may be 0.",
    doneAt: "Butchered at",
    yield: "Yield",
    left: "Left for lots",
    cost: "Cost per butchered kg",
    goOn: "Save and make a lot",
    confirm: (animal: string) => `Save the butchering of ${animal}?`,
    bought: (kg: string) => `Purchased ${kg}`,
    tooHeavy: (kg: string, carcass: string) =>
      `Parts and loss come to ${kg}, over 2% more than the carcass (${carcass}).`,
    used: (kg: string) => `Lots have already used ${kg} of this animal.`,
    shortfall: (kg: string) => `That is ${kg} more than was butchered. No further lot can use it.`,
  },
  ja: {
    title: "解体",
    weights: "解体後の重量",
    loss: "ロス",
    lossHint: "廃棄分。なければ 0",
    doneAt: "解体日時",
    yield: "歩留まり",
    left: "ロットに使える残り",
    cost: "精肉 1 kg あたりの原価",
    goOn: "保存してロットを作る",
    confirm: (animal) => `${animal}の解体を保存しますか？`,
    bought: (kg) => `買取 ${kg}`,
    tooHeavy: (kg, carcass) => `部位とロスの合計 ${kg} が、と体重量（${carcass}）を2%より多く上回っています。`,
    used: (kg) => `この個体は、すでに ${kg} がロットに使われています。`,
    shortfall: (kg) => `精肉重量より ${kg} 多く使われています。これ以上ロットには使えません。`,
  },
});
