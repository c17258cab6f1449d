import { butcheringApi } from "@game-meat/contract/butchering";
import type { Capture } from "@game-meat/contract/capture-record";
import { capturesApi } from "@game-meat/contract/captures";
import { changeLogApi } from "@game-meat/contract/change-log";
import { purchasesApi } from "@game-meat/contract/purchases";
import { receptionsApi } from "@game-meat/contract/receptions";
import { formatCode } from "@game-meat/domain/codes";
import FileText from "lucide-react-native/icons/file-text";
import History from "lucide-react-native/icons/history";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash-2";
import Waypoints from "lucide-react-native/icons/waypoints";
import { useMay } from "../../api/session";
import { perform } from "../../forms/perform";
import { commonText } from "../../i18n/common-text";
import { defineText, useText } from "../../i18n/language";
import { goHome, goTo } from "../../navigation/use-navigate";
import { Button } from "../../ui/button";
import { Row, Section, Stack } from "../../ui/layout";
import { ListRow } from "../../ui/rows";

const text = defineText({
  en: {
    title: "Records",
    capture: "capture",
    reception: "reception",
    purchase: "purchase",
    butchering: "butchering",
    correct: (stage: string) => `Correct the ${stage}`,
    deleteStage: (stage: string) => `Delete the ${stage}`,
    logged: "The animal goes back a stage. The deletion is kept in the change log.",
  },
  ja: {
    title: "記録の操作",
    capture: "捕獲の記録",
    reception: "受入",
    purchase: "格付け・計量",
    butchering: "解体",
    correct: (stage) => `${stage}を訂正`,
    deleteStage: (stage) => `${stage}を削除`,
    logged: "個体は1つ前の工程に戻ります。削除したことは変更履歴に残ります。",
  },
});

const STAGES = [
  { name: "capture", screen: "EditCapture", deletion: capturesApi.delete },
  { name: "reception", screen: "Reception", deletion: receptionsApi.delete },
  { name: "purchase", screen: "Grading", deletion: purchasesApi.delete },
  { name: "butchering", screen: "Butchering", deletion: butcheringApi.delete },
] as const;

type Stage = (typeof STAGES)[number];

function DeleteButton({ capture: { id, code }, stage: { name, deletion } }: { capture: Capture; stage: Stage }) {
  const t = { ...useText(commonText), ...useText(text) };
  if (!useMay(deletion)) return null;
  const title = t.deleteStage(t[name]);
  const confirm = { title, message: name === "capture" ? undefined : t.logged, typeToConfirm: formatCode(code) };
  const remove = () =>
    perform(
      deletion,
      { params: { id }, query: { confirm: code } },
      { confirm, doneMessage: t.deleted, onDone: name === "capture" ? goHome : undefined },
    );
  return <Button kind="quiet" destructive iconOnly icon={Trash} label={title} needsNetwork onPress={remove} />;
}

/** What staff can do to an animal's records. */
export function StageActions({ capture }: { capture: Capture }) {
  const t = { ...useText(commonText), ...useText(text) };
  const mayReadLog = useMay(changeLogApi.list);
  const { id } = capture;
  return (
    <Section title={t.title}>
      <ListRow icon={Waypoints} title={t.trace} onPress={() => goTo("CaptureTrace", { id })} />
      {capture.purchase && (
        <ListRow icon={FileText} title={t.documents} onPress={() => goTo("Documents", { captureId: id })} />
      )}
      {STAGES.filter(({ name }) => name === "capture" || capture[name]).map((stage) => (
        <Row key={stage.name} gap="none">
          <Stack grow>
            <ListRow icon={Pencil} title={t.correct(t[stage.name])} onPress={() => goTo(stage.screen, { id })} />
          </Stack>
          <DeleteButton capture={capture} stage={stage} />
        </Row>
      ))}
      {mayReadLog && <ListRow icon={History} title={t.changeLog} onPress={() => goTo("ChangeLog", { recordId: id })} />}
    </Section>
  );
}
