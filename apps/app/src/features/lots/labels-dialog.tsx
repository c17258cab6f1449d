import { type Lot, lotsApi } from "@game-meat/contract/lots";
import { LABEL_NEEDS } from "@game-meat/domain/lots";
import { divideDown, kgText, parseWeight } from "@game-meat/domain/units";
import { keysOf, listed } from "@game-meat/domain/wording";
import Printer from "lucide-react-native/icons/printer";
import { useState } from "react";
import { fetchFile } from "../../api/files";
import { commonText } from "../../i18n/common-text";
import { defineText, useLanguage, useText } from "../../i18n/language";
import { goTo } from "../../navigation/use-navigate";
import { useAsking } from "../../ui/ask";
import { Button } from "../../ui/button";
import { Chips } from "../../ui/chips";
import { Dialog } from "../../ui/dialog";
import { Labelled } from "../../ui/labelled";
import { Notice } from "../../ui/notice";
import { TextBox } from "../../ui/text-box";
import { useMissingDetail } from "../organization/missing-detail";

const MAX_LABELS = 200;

export const labelsText = defineText({
  en: {
    title: "Print labels",
    paper: "Paper",
    a4: "A4, 8 a sheet",
    roll: "Roll, 62 × 100 mm",
    count: "Labels",
    countRange: `Enter a number from 1 to ${MAX_LABELS}`,
    pack: "Weight of each pack",
    print: "Print",
    incomplete: (missing: string) => `A label still needs: ${missing}`,
    complete: "Enter them",
  },
  ja: {
    title: "ラベルを印刷",
    paper: "用紙",
    a4: "A4（8面）",
    roll: "ロール（62 × 100 mm）",
    count: "枚数",
    countRange: `1〜${MAX_LABELS} の数字で入力してください`,
    pack: "1パックの内容量",
    print: "印刷",
    incomplete: (missing) => `ラベルに必要な項目が未入力です：${missing}`,
    complete: "入力する",
  },
});

export function LabelsDialog({ lot, onClose }: { lot: Lot; onClose(): void }) {
  const t = { ...useText(commonText), ...useText(labelsText) };
  const language = useLanguage();
  const [paper, setPaper] = useState<"a4" | "roll">("a4");
  const [typedCount, setCount] = useState<string>();
  const [typedWeight, setWeight] = useState(kgText(lot.grams));
  const weight = parseWeight(typedWeight, { max: lot.grams });
  // Until a number is typed, there is a label for each pack that the lot fills.
  const packs = weight.problem ? 1 : Math.min(divideDown(lot.grams, weight.value), MAX_LABELS);
  const countText = typedCount ?? String(packs);
  const count = Number(countText.normalize("NFKC"));
  const countError = Number.isInteger(count) && count >= 1 && count <= MAX_LABELS ? undefined : t.countRange;

  const print = () =>
    !weight.problem &&
    !countError &&
    fetchFile(lotsApi.labels, { params: { id: lot.id }, query: { paper, count, grams: weight.value } }, "print");
  const missing = keysOf(LABEL_NEEDS).filter((need) => !lot[need]);
  const noAddress = useMissingDetail("address", onClose);
  const incomplete = missing.length > 0;
  function complete() {
    onClose();
    goTo("EditLot", { id: lot.id, only: "label" });
  }

  const actions = (
    <>
      <Button kind="outlined" label={t.close} onPress={onClose} />
      <Button grow icon={Printer} label={t.print} disabled={incomplete || !!noAddress} needsNetwork onPress={print} />
    </>
  );
  return (
    <Dialog title={t.title} visible={!useAsking()} onClose={onClose} actions={actions}>
      {noAddress}
      {incomplete && (
        <Notice
          tone="warning"
          text={t.incomplete(listed(missing.map((need) => LABEL_NEEDS[need]))[language])}
          action={{ label: t.complete, onPress: complete }}
        />
      )}
      <Chips
        label={t.paper}
        choices={(["a4", "roll"] as const).map((value) => ({ value, label: t[value] }))}
        value={paper}
        onChange={setPaper}
      />
      <Labelled label={t.pack} error={weight.problem?.[language]}>
        <TextBox label={t.pack} value={typedWeight} onChangeText={setWeight} inputMode="decimal" unit="kg" figure />
      </Labelled>
      <Labelled label={t.count} error={countError}>
        <TextBox label={t.count} value={countText} onChangeText={setCount} inputMode="numeric" figure />
      </Labelled>
    </Dialog>
  );
}
