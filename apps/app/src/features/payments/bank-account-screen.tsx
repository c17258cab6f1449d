import { paymentsApi, type StoredAccount } from "@game-meat/contract/payments";
import { ACCOUNT_TYPE_NAMES, accountProblem } from "@game-meat/domain/zengin";
import { useRead } from "../../api/reads";
import { useUser } from "../../api/session";
import { ChoiceField, TextField } from "../../forms/fields";
import { FormScreen } from "../../forms/form-screen";
import { useRecordForm } from "../../forms/use-record-form";
import { commonText } from "../../i18n/common-text";
import { defineText, useLanguage, useText } from "../../i18n/language";
import type { Params } from "../../navigation/screens";
import { useNavigate } from "../../navigation/use-navigate";
import { choicesOf } from "../../ui/chips";
import { LoadedScreen } from "../../ui/screen";
import { Text } from "../../ui/text";
import { usePerson } from "../users/person-select";

const text = defineText({
  en: {
    lead: "Copy these from the passbook, with names in kana. Only administrators and the hunter can see them.",
    payer: "Account to pay from",
    of: (name: string) => `Bank account: ${name}`,
    bankCode: "Bank code",
    bankName: "Bank name",
    branchCode: "Branch code",
    branchName: "Branch name",
    accountType: "Account type",
    accountNumber: "Account number",
    holder: "Account holder",
    clientCode: "Client code",
    clientHint: "Your bank gives you this for bulk transfers.",
  },
  ja: {
    lead: "通帳のとおりに、名称はカナで入力してください。管理者と捕獲者本人だけが見られます。",
    payer: "振込元の口座",
    of: (name) => `${name}さんの振込口座`,
    bankCode: "金融機関コード",
    bankName: "金融機関名（カナ）",
    branchCode: "支店コード",
    branchName: "支店名（カナ）",
    accountType: "預金種目",
    accountNumber: "口座番号",
    holder: "口座名義（カナ）",
    clientCode: "委託者コード",
    clientHint: "総合振込の契約時に銀行から通知されます。",
  },
});

const BLANK = {
  revision: undefined,
  bankCode: "",
  bankName: "",
  branchCode: "",
  branchName: "",
  accountType: "ordinary",
  accountNumber: "",
  holder: "",
} as const;
const TYPED = ["bankCode", "bankName", "branchCode", "branchName", "accountNumber", "holder", "clientCode"] as const;

function BankAccountForm({ id, account }: { id: string; account: StoredAccount }) {
  const t = { ...useText(commonText), ...useText(text) };
  const language = useLanguage();
  const { back } = useNavigate();
  const user = useUser();
  const isPayer = id === user.orgId;
  const name = usePerson(isPayer || id === user.id ? undefined : id).data?.displayName;
  const form = useRecordForm({
    route: paymentsApi.saveAccount,
    draft: `bank account ${id}`,
    initial: { ...(account ?? BLANK), clientCode: account?.clientCode ?? "" } as Omit<
      NonNullable<StoredAccount>,
      "revision"
    > & { revision?: number; clientCode: string },
    request: (values) => ({ params: { id }, body: { ...values, clientCode: isPayer ? values.clientCode : null } }),
    confirm: {
      title: t.confirmSave,
      summary: (values) => [
        ...TYPED.map((name) => ({ label: t[name], value: values[name] })),
        { label: t.accountType, value: ACCOUNT_TYPE_NAMES[values.accountType][language] },
      ],
      review: (values) => ({ warnings: [accountProblem(values)?.[language]] }),
    },
    onSaved: back,
  });
  return (
    <FormScreen form={form} title={isPayer ? t.payer : name && t.of(name)}>
      <Text muted>{t.lead}</Text>
      <TextField form={form} name="bankCode" label={t.bankCode} inputMode="numeric" />
      <TextField form={form} name="bankName" label={t.bankName} optional />
      <TextField form={form} name="branchCode" label={t.branchCode} inputMode="numeric" />
      <TextField form={form} name="branchName" label={t.branchName} optional />
      <ChoiceField
        form={form}
        name="accountType"
        label={t.accountType}
        choices={choicesOf(ACCOUNT_TYPE_NAMES, language)}
      />
      <TextField form={form} name="accountNumber" label={t.accountNumber} inputMode="numeric" />
      <TextField form={form} name="holder" label={t.holder} />
      {isPayer && (
        <TextField form={form} name="clientCode" label={t.clientCode} hint={t.clientHint} inputMode="numeric" />
      )}
    </FormScreen>
  );
}

export default function BankAccountScreen({ id }: Params<"BankAccount">) {
  return (
    <LoadedScreen read={useRead(paymentsApi.account, { params: { id } })}>
      {({ account }) => <BankAccountForm id={id} account={account} />}
    </LoadedScreen>
  );
}
