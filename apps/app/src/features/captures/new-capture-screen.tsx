import { capturesApi, type Habits } from "@game-meat/contract/captures";
import { useEffect, useState } from "react";
import { v4 as uuid } from "uuid";
import { useOnline } from "../../api/online";
import { useRead } from "../../api/reads";
import { useUser } from "../../api/session";
import { FormScreen } from "../../forms/form-screen";
import { useRecordForm } from "../../forms/use-record-form";
import { defineText, useLanguage, useText } from "../../i18n/language";
import type { Params } from "../../navigation/screens";
import { goHome, useNavigate } from "../../navigation/use-navigate";
import { Button } from "../../ui/button";
import { Screen } from "../../ui/screen";
import { Loading } from "../../ui/states";
import { CaptureFields } from "./capture-fields";
import { captureBody, captureRows, newCaptureValues } from "./capture-values";
import { correctCapture, createCapture } from "./save-capture";
import { NEW_CAPTURE_DRAFT } from "./unsent-drafts";

const text = defineText({
  en: { confirm: "Save this capture?", keep: "Keep as a draft" },
  ja: { confirm: "この内容で登録しますか？", keep: "下書きとして残す" },
});

function NewCaptureForm({ draft, habits }: { draft: string; habits: Habits | undefined }) {
  const t = useText(text);
  const language = useLanguage();
  const online = useOnline();
  const { replace } = useNavigate();
  const [initial] = useState(() => newCaptureValues(habits?.last));
  const form = useRecordForm({
    route: capturesApi.create,
    draft: NEW_CAPTURE_DRAFT + draft,
    initial,
    request: (values, take) => ({ body: captureBody(values, take) }),
    confirm: { title: t.confirm, summary: (values) => captureRows(values, language) },
    send: ({ body }, key) => createCapture(body, key),
    correctSaved: ({ id }, { body }, key) => correctCapture(id, body, key),
    onSaved: ({ id }) => replace("Capture", { id }),
  });
  return (
    <FormScreen
      form={form}
      footer={!online && <Button kind="outlined" label={t.keep} onPress={() => form.keepDraft().then(goHome)} />}
    >
      <CaptureFields form={form} places={habits?.places} />
    </FormScreen>
  );
}

/** Each visit starts a draft of its own, named in the URL so that a reload comes back to it. */
export default function NewCaptureScreen({ draft }: Params<"NewCapture">) {
  const { setParams } = useNavigate();
  const online = useOnline();
  const habits = useRead(capturesApi.habits, { params: { id: useUser().id } });
  useEffect(() => {
    if (!draft) setParams({ draft: uuid() });
  }, [draft, setParams]);

  if (draft && (habits.data || habits.error || !online))
    return <NewCaptureForm key={draft} draft={draft} habits={habits.data} />;
  return (
    <Screen>
      <Loading />
    </Screen>
  );
}
