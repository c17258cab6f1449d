import { capturesApi, type Habits } from "@game-meat/contract/captures";
import { useState } from "react";
import { useOnline } from "../../api/online";
import { FormScreen } from "../../forms/form-screen";
import { useRecordForm } from "../../forms/use-record-form";
import { defineText, useLanguage, useText } from "../../i18n/language";
import { goHome, useNavigate } from "../../navigation/use-navigate";
import { Button } from "../../ui/button";
import { toastSuccess } from "../../ui/toast";
import { CaptureFields } from "./capture-fields";
import { captureBody, captureRows, newCaptureValues } from "./capture-values";
import { correctCapture, createCapture, forgetPhotos } from "./save-capture";

const text = defineText({
  en: { confirm: "Save this capture?", keep: "Keep as a draft", kept: "Kept. Send it when the signal returns." },
  ja: {
    confirm: "この内容で登録しますか？",
    keep: "下書きとして残す",
    kept: "下書きに残しました。電波が戻ったら送信してください。",
  },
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

  async function keep() {
    await form.keepDraft();
    toastSuccess(t.kept);
    goHome();
  }

  return (
    <FormScreen
      form={form}
      title={hunter?.displayName}
      footer={!online && !hunter && <Button label={t.keep} onPress={keep} />}
    >
      <CaptureFields form={form} habits={habits} />
    </FormScreen>
  );
}
