import { capturesApi, type Habits } from "@game-meat/contract/captures";
import { useState } from "react";
import { useOnline } from "../../api/online";
import { FormScreen } from "../../forms/form-screen";
import { useRecordForm } from "../../forms/use-record-form";
import { defineText, useLanguage, useText } from "../../i18n/language";
import { goHome, useNavigate } from "../../navigation/use-navigate";
import { Button } from "../../ui/button";
import { CaptureFields } from "./capture-fields";
import { captureBody, captureRows, newCaptureValues } from "./capture-values";
import { correctCapture, createCapture, forgetPhotos } from "./save-capture";

const text = defineText({
  en: { confirm: "Save this capture?", keep: "Keep as a draft" },
  ja: { confirm: "この内容で登録しますか？", keep: "下書きとして残す" },
});

interface NewCaptureFormProps {
  draft: string;
  habits: Habits | undefined;
  /** Set when staff enter it for a hunter, and go on to receive it. */
  hunter?: { id: string; displayName: string };
}

export function NewCaptureForm({ draft, habits, hunter }: NewCaptureFormProps) {
  const t = useText(text);
  const language = useLanguage();
  const online = useOnline();
  const { replace } = useNavigate();
  const [initial] = useState(() => newCaptureValues(habits?.last));
  const form = useRecordForm({
    route: capturesApi.create,
    draft,
    initial,
    request: (values, take) => ({ body: { ...captureBody(values, take), hunterId: hunter?.id } }),
    confirm: { title: t.confirm, summary: (values) => captureRows(values, language) },
    send: ({ body }, key) => createCapture(body, key),
    correctSaved: ({ id }, { body }, key) => correctCapture(id, body, key),
    onDiscarded: ({ photoIds }) => forgetPhotos(photoIds),
    onSaved: ({ id }) => replace(hunter ? "Reception" : "Capture", { id }),
  });
  return (
    <FormScreen
      form={form}
      title={hunter?.displayName}
      footer={
        !online && !hunter && <Button kind="outlined" label={t.keep} onPress={() => form.keepDraft().then(goHome)} />
      }
    >
      <CaptureFields form={form} habits={habits} />
    </FormScreen>
  );
}
