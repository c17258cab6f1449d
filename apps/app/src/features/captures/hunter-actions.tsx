import type { Capture } from "@game-meat/contract/capture-record";
import { capturesApi } from "@game-meat/contract/captures";
import FileText from "lucide-react-native/icons/file-text";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash-2";
import { perform } from "../../forms/perform";
import { commonText } from "../../i18n/common-text";
import { defineText, useLanguage, useText } from "../../i18n/language";
import { goHome, goTo } from "../../navigation/use-navigate";
import { Button } from "../../ui/button";
import { Row } from "../../ui/layout";
import { captureRows, valuesOfCapture } from "./capture-values";

const text = defineText({
  en: { question: "Delete this capture?" },
  ja: { question: "この捕獲の記録を削除しますか？" },
});

export function HunterActions({ capture }: { capture: Capture }) {
  const t = { ...useText(commonText), ...useText(text) };
  const rows = captureRows(valuesOfCapture(capture), useLanguage()).slice(0, 3);
  const { id } = capture;
  if (capture.purchase)
    return (
      <Button
        kind="outlined"
        icon={FileText}
        label={t.documents}
        onPress={() => goTo("Documents", { captureId: id })}
      />
    );
  if (capture.status !== "registered" || capture.condition) return null;

  const remove = () =>
    perform(
      capturesApi.delete,
      { params: { id } },
      { confirm: { title: t.question, rows, destructive: true }, doneMessage: t.deleted, onDone: goHome },
    );
  return (
    <Row wrap>
      <Button grow kind="outlined" icon={Pencil} label={t.edit} onPress={() => goTo("EditCapture", { id })} />
      <Button grow kind="outlined" destructive icon={Trash} label={t.delete} needsNetwork onPress={remove} />
    </Row>
  );
}
