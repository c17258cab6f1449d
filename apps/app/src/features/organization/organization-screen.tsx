import { type Organization, organizationApi } from "@game-meat/contract/organization";
import { useRead } from "../../api/reads";
import { ChoiceField, TextField } from "../../forms/fields";
import { FormScreen } from "../../forms/form-screen";
import { failsCheckDigit, registrationText, takeRegistrationNumber } from "../../forms/registration";
import { useRecordForm } from "../../forms/use-record-form";
import { defineText, useText } from "../../i18n/language";
import { LANGUAGE_CHOICES } from "../../i18n/language-chips";
import type { Params } from "../../navigation/screens";
import { useNavigate } from "../../navigation/use-navigate";
import { LoadedScreen } from "../../ui/screen";

const text = defineText({
  en: {
    name: "Name",
    address: "Address",
    phone: "Phone",
    municipalities: "Municipalities",
    municipalitiesHint: "One a line. Hunters pick from these for each capture.",
    invoiceRegNoHint: "T and 13 digits. Invoices cannot be issued without it.",
    language: "Language of documents",
    confirm: "Save these details?",
  },
  ja: {
    name: "施設名",
    address: "所在地",
    phone: "電話番号",
    municipalities: "市町村の一覧",
    municipalitiesHint: "1行に1つ。捕獲者はこの中から捕獲した市町村を選びます。",
    invoiceRegNoHint: "T と13桁の数字。入力するまで仕入明細書（インボイス）は発行できません。",
    language: "書類の言語",
    confirm: "この内容で保存しますか？",
  },
});

function OrganizationForm({
  organization: { id, invoiceRegNo, municipalities, ...details },
  missing,
}: {
  organization: Organization;
  /** The detail that another screen sent for, and waits on. */
  missing?: string;
}) {
  const { back } = useNavigate();
  const t = { ...useText(registrationText), ...useText(text) };
  const form = useRecordForm({
    route: organizationApi.update,
    draft: `organization ${id}`,
    initial: { ...details, invoiceRegNo: invoiceRegNo ?? "", municipalities: municipalities.join("\n") },
    request: (values, take) => ({
      body: {
        ...values,
        municipalities: [
          ...new Set(
            values.municipalities
              .split(/[\n,、]/)
              .map((town) => town.trim())
              .filter(Boolean),
          ),
        ],
        invoiceRegNo: takeRegistrationNumber(values.invoiceRegNo, take),
      },
    }),
    confirm: {
      title: t.confirm,
      summary: (values) => [
        ...(["name", "address", "phone", "invoiceRegNo", "municipalities"] as const).map((name) => ({
          label: t[name],
          value: values[name],
        })),
        { label: t.language, value: LANGUAGE_CHOICES.find(({ value }) => value === values.language)?.label ?? "" },
      ],
      review: (_, { body }) => ({
        warnings: [failsCheckDigit(body?.invoiceRegNo) && t.checkDigit],
      }),
    },
    onSaved: missing ? back : undefined,
  });
  return (
    <FormScreen form={form}>
      <TextField form={form} name="name" label={t.name} />
      <TextField form={form} name="address" label={t.address} autoFocus={missing === "address"} />
      <TextField form={form} name="phone" label={t.phone} inputMode="tel" optional />
      <TextField
        form={form}
        name="invoiceRegNo"
        label={t.invoiceRegNo}
        hint={t.invoiceRegNoHint}
        autoCapitalize="characters"
        autoFocus={missing === "invoiceRegNo"}
        optional
      />
      <TextField
        form={form}
        name="municipalities"
        label={t.municipalities}
        hint={t.municipalitiesHint}
        multiline
        optional
      />
      <ChoiceField form={form} name="language" label={t.language} choices={LANGUAGE_CHOICES} />
    </FormScreen>
  );
}

export default function OrganizationScreen({ missing }: Params<"Organization">) {
  return (
    <LoadedScreen read={useRead(organizationApi.get, {})}>
      {(organization) => <OrganizationForm organization={organization} missing={missing} />}
    </LoadedScreen>
  );
}
