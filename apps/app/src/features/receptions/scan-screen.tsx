import type { Capture } from "@game-meat/contract/capture-record";
import { receptionRefusals } from "@game-meat/contract/receptions";
import { useState } from "react";
import { useLanguage } from "../../i18n/language";
import { useNavigate } from "../../navigation/use-navigate";
import { Notice } from "../../ui/notice";
import { Screen } from "../../ui/screen";
import { CaptureRow } from "../captures/capture-row";
import { CodeEntry } from "./code-entry";
import { lookUp } from "./look-up";
import { NextStepButton, openNextStep } from "./next-step";

export default function ScanScreen() {
  const language = useLanguage();
  const { replace } = useNavigate();
  const [problem, setProblem] = useState<{ message: string; capture?: Capture }>();

  async function open(scanned: string) {
    const found = await lookUp(scanned, language);
    if ("problem" in found) return setProblem({ message: found.problem });
    if ("lot" in found) return replace("Lot", { id: found.lot.id });
    const { capture, byTag } = found;
    if (capture.reception && !byTag)
      return setProblem({ message: receptionRefusals.already_received.definition[language], capture });
    // The camera leaves the stack, or going back would scan the same code again.
    openNextStep(capture, replace);
  }

  const footer = problem && (
    <>
      <Notice tone="danger" text={problem.message} />
      {problem.capture && <CaptureRow capture={problem.capture} />}
      {problem.capture && <NextStepButton capture={problem.capture} />}
    </>
  );
  return (
    <Screen footer={footer}>
      <CodeEntry onCode={open} />
    </Screen>
  );
}
