import type { Capture } from "@game-meat/contract/capture-record";
import { capturesApi } from "@game-meat/contract/captures";
import { FormScreen } from "../../forms/form-screen";
import { useRecordForm } from "../../forms/use-record-form";
import { commonText } from "../../i18n/common-text";
import { useLanguage, useText } from "../../i18n/language";
import type { Params } from "../../navigation/screens";
import { useNavigate } from "../../navigation/use-navigate";
import { LoadedScreen } from "../../ui/screen";
import { CaptureFields } from "./capture-fields";
import { captureBody, captureRows, valuesOfCapture } from "./capture-values";
import { correctCapture } from "./save-capture";
import { useCapture } from "./use-capture";

function EditCaptureForm({ capture }: { capture: Capture }) {
  const { id } = capture;
  const t = useText(commonText);
  const language = useLanguage();
  const { returnTo } = useNavigate();
  const form = useRecordForm({
    route: capturesApi.update,
    draft: `capture ${id}`,
    initial: valuesOfCapture(capture),
    request: (values, take) => ({ params: { id }, body: { ...captureBody(values, take), revision: values.revision } }),
    confirm: { title: t.confirmCorrection, summary: (values) => captureRows(values, language) },
    send: ({ body = {} }, key) => correctCapture(id, body, key),
    onSaved: () => returnTo("Capture", { id }),
  });
  return (
    <FormScreen form={form}>
      <CaptureFields form={form} captureId={id} />
    </FormScreen>
  );
}

export default function EditCaptureScreen({ id }: Params<"EditCapture">) {
  return <LoadedScreen read={useCapture(id)}>{(capture) => <EditCaptureForm capture={capture} />}</LoadedScreen>;
}
