import { type Organization, organizationApi } from "@game-meat/contract/organization";
import { useRead } from "../../api/reads";
import { ChoiceField, TextField } from "../../forms/fields";
import { FormScreen } from "../../forms/form-screen";
import { failsCheckDigit, registrationText, takeRegistrationNumber } from "../../forms/registration";
import { useRecordForm } from "../../forms/use-record-form";
import { defineText, useText } from "../../i18n/language";
import { LANGUAGE_CHOICES } from "../../i18n/language-chips";
import { LoadedScreen } from "../../ui/screen";

const text = defineText({
  en: {
    name: "Name",
    address: "Address",
    phone: "Phone",
    invoiceRegNoHint: "T and 13 digits. Invoices cannot be issued without it.",
    language: "Language of documents",
    confirm: "Save these details?",
  },
  ja: {
    name: "施設名",
    address: "所在地",
    phone: "電話番号",
    invoiceRegNoHint: "T と13桁の数字。未登録の間はインボイスを発行できません。",
    language: "書類の言語",
    confirm: "この内容で保存しますか？",
  },
});

function OrganizationForm({ organization: { id, invoiceRegNo, ...details } }: { organization: Organization }) {
  const t = { ...useText(registrationText), ...useText(text) };
  const form = useRecordForm({
    route: organizationApi.update,
    draft: `organization ${id}`,
    initial: { ...details, invoiceRegNo: invoiceRegNo ?? "" },
    request: (values, take) => ({
      body: {
        ...values,
        invoiceRegNo: takeRegistrationNumber(values.invoiceRegNo, take),
      },
    }),
    confirm: {
      title: t.confirm,
      summary: (values) => [
        ...(["name", "address", "phone", "invoiceRegNo"] as const).map((name) => ({
          label: t[name],
          value: values[name],
        })),
        { label: t.language, value: LANGUAGE_CHOICES.find(({ value }) => value === values.language)?.label ?? "" },
      ],
      review: (_, { body }) => ({
        warnings: [failsCheckDigit(body?.invoiceRegNo) && t.checkDigit],
      }),
    },
  });
  return (
    <FormScreen form={form}>
      <TextField form={form} name="name" label={t.name} />
      <TextField form={form} name="address" label={t.address} />
      <TextField form={form} name="phone" label={t.phone} inputMode="tel" optional />
      <TextField
        form={form}
        name="invoiceRegNo"
        label={t.invoiceRegNo}
        hint={t.invoiceRegNoHint}
        autoCapitalize="characters"
        optional
      />
      <ChoiceField form={form} name="language" label={t.language} choices={LANGUAGE_CHOICES} />
    </FormScreen>
  );
}

export default function OrganizationScreen() {
  return (
    <LoadedScreen read={useRead(organizationApi.get, {})}>
      {(organization) => <OrganizationForm organization={organization} />}
    </LoadedScreen>
  );
}
