import { ROLE_NAMES } from "@game-meat/domain/roles";
import { ChoiceField, DateField, TextField } from "../../forms/fields";
import { registrationText } from "../../forms/registration";
import type { RecordForm } from "../../forms/use-record-form";
import { defineText, useLanguage, useText } from "../../i18n/language";
import { choicesOf } from "../../ui/chips";
import type { PersonValues } from "./person-values";
import { personText } from "./text";

const text = defineText({
  en: {
    kanaHint: "In kana. Lists are sorted and searched by it.",
    loginHint: "Anything without spaces that nobody else uses.",
    numberHint: "Only for a hunter registered to issue qualified invoices.",
    fromHint: "Without a date, the registration covers every delivery.",
  },
  ja: {
    kanaHint: "一覧の並び順と検索に使います。",
    loginHint: "空白を含まず、ほかの人と重ならないもの。",
    numberHint: "適格請求書発行事業者の場合のみ入力します。",
    fromHint: "空欄の場合、すべての搬入を登録済みとして扱います。",
  },
});

export function PersonFields({ form }: { form: RecordForm<PersonValues> }) {
  const t = { ...useText(personText), ...useText(registrationText), ...useText(text) };
  const roles = choicesOf(ROLE_NAMES, useLanguage()).filter(({ value }) => value !== "hunter");
  const isHunter = form.values.role === "hunter";
  return (
    <>
      {!isHunter && <ChoiceField form={form} name="role" label={t.role} choices={roles} />}
      <TextField form={form} name="displayName" label={t.displayName} />
      <TextField form={form} name="kana" label={t.kana} hint={t.kanaHint} optional />
      <TextField form={form} name="loginId" label={t.loginId} hint={t.loginHint} inputMode="email" />
      <TextField form={form} name="phone" label={t.phone} inputMode="tel" optional />
      <TextField form={form} name="email" label={t.email} inputMode="email" optional />
      {isHunter && <TextField form={form} name="address" label={t.address} optional />}
      {isHunter && (
        <TextField
          form={form}
          name="invoiceRegNo"
          label={t.invoiceRegNo}
          hint={t.numberHint}
          autoCapitalize="characters"
          optional
        />
      )}
      {form.values.invoiceRegNo ? (
        <>
          <DateField form={form} name="registeredFrom" label={t.registeredFrom} hint={t.fromHint} optional />
          <DateField form={form} name="registeredTo" label={t.registeredTo} optional />
        </>
      ) : null}
    </>
  );
}
