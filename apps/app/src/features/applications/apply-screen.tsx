import { applicationsApi } from "@game-meat/contract/applications";
import { useState } from "react";
import { TextField } from "../../forms/fields";
import { DraftNotice, SaveButton } from "../../forms/form-screen";
import { useRecordForm } from "../../forms/use-record-form";
import { commonText } from "../../i18n/common-text";
import { defineText, useText } from "../../i18n/language";
import { useNavigate } from "../../navigation/use-navigate";
import { Button } from "../../ui/button";
import { Notice } from "../../ui/notice";
import { Text } from "../../ui/text";
import { FrontDoor } from "../auth/front-door";

const text = defineText({
  en: {
    title: "Apply as a new processor",
    lead: "Hunters do not apply here: they get an account from their processor.",
    name: "Processor's name",
    contactName: "Contact person",
    email: "E-mail",
    phone: "Phone",
    address: "Address",
    message: "Message",
    send: "Send",
    confirm: "Send this application?",
    sent: "Your application was sent. The operator will contact you.",
  },
  ja: {
    title: "処理施設の利用申し込み",
    lead: "捕獲者の方は申し込みできません。アカウントは処理施設から発行されます。",
    name: "施設名",
    contactName: "ご担当者",
    email: "メールアドレス",
    phone: "電話番号",
    address: "所在地",
    message: "ご連絡事項",
    send: "送信する",
    confirm: "この内容で申し込みますか？",
    sent: "申し込みを受け付けました。運営者からご連絡します。",
  },
});

const BLANK = { name: "", contactName: "", email: "", phone: "", address: "", message: "" };

export default function ApplyScreen() {
  const t = { ...useText(commonText), ...useText(text) };
  const { back } = useNavigate();
  const [sent, setSent] = useState(false);
  const form = useRecordForm({
    route: applicationsApi.apply,
    draft: "application",
    initial: BLANK,
    request: (body) => ({ body }),
    confirm: {
      title: t.confirm,
      summary: (values) =>
        (Object.keys(BLANK) as (keyof typeof BLANK)[]).map((name) => ({ label: t[name], value: values[name] })),
    },
    savedMessage: null,
    onSaved: () => setSent(true),
  });
  return (
    <FrontDoor title={t.title}>
      {sent ? (
        <Notice tone="good" text={t.sent} />
      ) : (
        <>
          <Text muted>{t.lead}</Text>
          <DraftNotice form={form} />
          <TextField form={form} name="name" label={t.name} />
          <TextField form={form} name="contactName" label={t.contactName} />
          <TextField form={form} name="email" label={t.email} inputMode="email" />
          <TextField form={form} name="phone" label={t.phone} inputMode="tel" optional />
          <TextField form={form} name="address" label={t.address} optional />
          <TextField form={form} name="message" label={t.message} multiline optional />
          <SaveButton form={form} saveLabel={t.send} />
        </>
      )}
      <Button kind="quiet" label={t.back} onPress={back} />
    </FrontDoor>
  );
}
