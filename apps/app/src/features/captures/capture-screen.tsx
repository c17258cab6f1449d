import { speciesName } from "@game-meat/domain/animals";
import { useIsFocused } from "@react-navigation/native";
import { useUser } from "../../api/session";
import { useLanguage } from "../../i18n/language";
import type { Params } from "../../navigation/screens";
import { Screen } from "../../ui/screen";
import { Pending } from "../../ui/states";
import { StatusBadge } from "../../ui/status-badge";
import { ButcheringFacts } from "../butchering/butchering-facts";
import { OutdatedNotice } from "../documents/outdated-notice";
import { DuplicateNotice } from "../receptions/duplicate-notice";
import { NextStepBar } from "../receptions/next-step";
import { StageActions } from "../receptions/stage-actions";
import { HygieneFacts } from "../safety/hygiene-facts";
import { Restrictions } from "../safety/restrictions";
import { SafetyActions } from "../safety/safety-actions";
import { AnimalHeading } from "./animal-heading";
import { CaptureFacts } from "./capture-facts";
import { CaptureQr } from "./capture-qr";
import { HunterActions } from "./hunter-actions";
import { PriceBreakdown } from "./price-breakdown";
import { Timeline } from "./timeline";
import { useCapture, useUndelivered } from "./use-capture";

export default function CaptureScreen({ id }: Params<"Capture">) {
  const language = useLanguage();
  const isHunter = useUser().role === "hunter";
  const inView = useIsFocused();
  const read = useCapture(id);
  const listed = useUndelivered(isHunter && read.error?.passing === true).data?.find((each) => each.id === id);
  const capture = read.data;

  if (!capture)
    return (
      <Screen>
        {listed && <CaptureQr code={listed.code} />}
        <Pending read={read} />
      </Screen>
    );

  // The code is what matters until the animal is delivered, and the price after.
  const codeFirst = isHunter && !capture.reception && !capture.condition;
  return (
    <Screen
      title={speciesName(capture, language)}
      actions={<StatusBadge status={capture.status} condition={capture.condition} />}
      // A covered screen cannot scroll, so its news waits.
      news={inView ? [capture.status, capture.condition, capture.purchase?.totalYen].join() : undefined}
      footer={isHunter ? null : <NextStepBar capture={capture} />}
    >
      {!isHunter && <AnimalHeading capture={capture} />}
      <Restrictions capture={capture} />
      {!isHunter && <DuplicateNotice id={id} />}
      {!isHunter && capture.purchase && <OutdatedNotice captureId={id} />}
      {codeFirst && <CaptureQr code={capture.code} size={240} />}
      {capture.purchase && <PriceBreakdown purchase={capture.purchase} />}
      <Timeline capture={capture} />
      {!isHunter && <ButcheringFacts capture={capture} />}
      <CaptureFacts capture={capture} />
      <HygieneFacts hygiene={capture.hygiene} />
      {!codeFirst && <CaptureQr code={capture.code} size={140} />}
      {!isHunter && <SafetyActions capture={capture} />}
      {isHunter ? <HunterActions capture={capture} /> : <StageActions capture={capture} />}
    </Screen>
  );
}
