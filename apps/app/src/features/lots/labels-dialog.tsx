import { type Lot, lotsApi } from "@game-meat/contract/lots";
import { kgText, parseWeight } from "@game-meat/domain/units";
import Printer from "lucide-react-native/icons/printer";
import { useState } from "react";
import { fetchFile } from "../../api/files";
import { commonText } from "../../i18n/common-text";
import { defineText, useLanguage, useText } from "../../i18n/language";
import { useAsking } from "../../ui/ask";
import { Button } from "../../ui/button";
import { Chips } from "../../ui/chips";
import { Dialog } from "../../ui/dialog";
import { Labelled } from "../../ui/labelled";
import { TextBox } from "../../ui/text-box";

export const labelsText = defineText({
  en: {
    title: "Print labels",
    paper: "Paper",
    a4: "A4, 8 a sheet",
    roll: "Roll, 62 × 100 mm",
    count: "Labels",
    countRange: "Enter a number from 1 to 200",
    pack: "Weight of each pack",
    print: "Print",
  },
  ja: {
    title: "ラベルを印刷",
    paper: "用紙",
    a4: "A4（8面）",
    roll: "ロール（62 × 100 mm）",
    count: "枚数",
    countRange: "1〜200 の数字で入力してください",
    pack: "1パックの内容量",
    print: "印刷",
  },
});

export function LabelsDialog({ lot, onClose }: { lot: Lot; onClose(): void }) {
  const t = { ...useText(commonText), ...useText(labelsText) };
  const language = useLanguage();
  const [paper, setPaper] = useState<"a4" | "roll">("a4");
  const [typedCount, setCount] = useState("8");
  const [typedWeight, setWeight] = useState(kgText(lot.grams));
  const weight = parseWeight(typedWeight, { max: lot.grams });
  const count = Number(typedCount.normalize("NFKC"));
  const countError = Number.isInteger(count) && count >= 1 && count <= 200 ? undefined : t.countRange;

  const print = () =>
    !weight.problem &&
    !countError &&
    fetchFile(lotsApi.labels, { params: { id: lot.id }, query: { paper, count, grams: weight.value } }, "print");
  const actions = (
    <>
      <Button kind="outlined" label={t.close} onPress={onClose} />
      <Button grow icon={Printer} label={t.print} needsNetwork onPress={print} />
    </>
  );
  return (
    <Dialog title={t.title} visible={!useAsking()} onClose={onClose} actions={actions}>
      <Chips
        label={t.paper}
        choices={(["a4", "roll"] as const).map((value) => ({ value, label: t[value] }))}
        value={paper}
        onChange={setPaper}
      />
      <Labelled label={t.count} error={countError}>
        <TextBox label={t.count} value={typedCount} onChangeText={setCount} inputMode="numeric" figure />
      </Labelled>
      <Labelled label={t.pack} error={weight.problem?.[language]}>
        <TextBox label={t.pack} value={typedWeight} onChangeText={setWeight} inputMode="decimal" unit="kg" figure />
      </Labelled>
    </Dialog>
  );
}
