import type { Capture } from "@game-meat/contract/captures";
import { receptionRefusals, receptionsApi } from "@game-meat/contract/receptions";
import { parseCode } from "@game-meat/domain/codes";
import { useState } from "react";
import { call } from "../../api/client";
import { ApiError } from "../../api/http";
import { useLanguage } from "../../i18n/language";
import { useNavigate } from "../../navigation/use-navigate";
import { Notice } from "../../ui/notice";
import { Screen } from "../../ui/screen";
import { CaptureRow } from "../captures/capture-row";
import { CodeEntry } from "./code-entry";
import { NextStepButton } from "./next-step";

export default function ScanScreen() {
  const language = useLanguage();
  const { replace } = useNavigate();
  const [problem, setProblem] = useState<{ message: string; capture?: Capture }>();

  async function lookUp(scanned: string) {
    const code = parseCode(scanned);
    if (code.problem) return setProblem({ message: code.problem[language] });
    try {
      const capture = await call(receptionsApi.lookUp, { query: { code: code.value } });
      if (capture.reception) setProblem({ message: receptionRefusals.already_received.definition[language], capture });
      else replace("Reception", { id: capture.id });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      setProblem(error);
    }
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
      <CodeEntry onCode={lookUp} />
    </Screen>
  );
}
