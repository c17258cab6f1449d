import type { CaptureSummary } from "@game-meat/contract/capture-record";
import ScanLine from "lucide-react-native/icons/scan-line";
import { defineText, useText } from "../../i18n/language";
import { goTo, openFromMenu } from "../../navigation/use-navigate";
import { Button } from "../../ui/button";
import { Row } from "../../ui/layout";

const text = defineText({
  en: {
    receive: "Receive",
    grade: "Grade and weigh",
    butcher: "Record butchering",
    makeLot: "Make a lot",
    trace: "Trace",
    scanNext: "Scan next",
  },
  ja: {
    receive: "受け入れる",
    grade: "格付け・計量へ",
    butcher: "解体を記録",
    makeLot: "ロットを作る",
    trace: "トレースを見る",
    scanNext: "次をスキャン",
  },
});

type Animal = Pick<CaptureSummary, "id" | "status" | "condition" | "butchering">;

const SCREENS = { receive: "Reception", grade: "Grading", butcher: "Butchering", trace: "CaptureTrace" } as const;

/** A restricted animal has no next step but to deal with the restriction, on its own screen. */
function nextStepOf({ status, condition, butchering }: Animal) {
  if (condition) return undefined;
  if (butchering) return butchering.leftGrams > 0 ? "makeLot" : "trace";
  return status === "registered" ? "receive" : status === "received" ? "grade" : "butcher";
}

export function openNextStep(animal: Animal, open = goTo) {
  const step = nextStepOf(animal);
  if (step === "makeLot") open("NewLot", { captureId: animal.id });
  else open(step ? SCREENS[step] : "Capture", { id: animal.id });
}

export function NextStepButton({ capture }: { capture: Animal }) {
  const t = useText(text);
  const step = nextStepOf(capture);
  return step ? <Button grow label={t[step]} onPress={() => openNextStep(capture)} /> : null;
}

/** On with this animal, or on to the next. */
export const NextStepBar = ({ capture }: { capture: Animal }) => (
  <Row wrap gap="sm" style={{ alignItems: "stretch" }}>
    <Button
      kind="outlined"
      grow={!nextStepOf(capture)}
      icon={ScanLine}
      label={useText(text).scanNext}
      onPress={() => openFromMenu("Scan")}
    />
    <NextStepButton capture={capture} />
  </Row>
);
