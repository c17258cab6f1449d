import type { CaptureSummary } from "@game-meat/contract/captures";
import ScanLine from "lucide-react-native/icons/scan-line";
import { defineText, useText } from "../../i18n/language";
import { goTo, openFromMenu } from "../../navigation/use-navigate";
import { Button } from "../../ui/button";
import { Row } from "../../ui/layout";

const text = defineText({
  en: {
    registered: "Receive",
    received: "Grade and weigh",
    graded: "Record butchering",
    butchered: "Make a lot",
    processed: "Trace",
    scanNext: "Scan next",
  },
  ja: {
    registered: "受入する",
    received: "格付け・計量へ",
    graded: "解体を記録",
    butchered: "加工ロットを作る",
    processed: "トレースを見る",
    scanNext: "次をスキャン",
  },
});

type Animal = Pick<CaptureSummary, "id" | "status">;

export function openNextStep({ id, status }: Animal) {
  if (status === "registered") goTo("Reception", { id });
  else if (status === "received") goTo("Grading", { id });
  else goTo("Capture", { id });
}

export const NextStepButton = ({ capture }: { capture: Animal }) => (
  <Button grow label={useText(text)[capture.status]} onPress={() => openNextStep(capture)} />
);

/** On with this animal, or on to the next. */
export const NextStepBar = ({ capture }: { capture: Animal }) => (
  <Row wrap gap="sm" style={{ alignItems: "stretch" }}>
    <Button kind="outlined" icon={ScanLine} label={useText(text).scanNext} onPress={() => openFromMenu("Scan")} />
    <NextStepButton capture={capture} />
  </Row>
);
