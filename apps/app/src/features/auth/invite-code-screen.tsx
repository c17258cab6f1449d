import { authApi } from "@game-meat/contract/auth";
import { normalizeCode } from "@game-meat/domain/codes";
import { TextField } from "../../forms/fields";
import { SaveButton } from "../../forms/form-screen";
import { type RecordForm, useRecordForm } from "../../forms/use-record-form";
import { commonText } from "../../i18n/common-text";
import { defineText, useText } from "../../i18n/language";
import { useNavigate } from "../../navigation/use-navigate";
import { Button } from "../../ui/button";
import { FrontDoor } from "./front-door";

const text = defineText({
  en: {
    title: "Join with an invite",
    code: "Invite code",
    hint: "The 12 letters and digits that your processor gave you.",
    next: "Next",
  },
  ja: {
    title: "招待コードではじめる",
    code: "招待コード",
    hint: "処理施設から受け取った英数字12文字です。",
    next: "次へ",
  },
});

export default function InviteCodeScreen() {
  const t = { ...useText(commonText), ...useText(text) };
  const { replace, back } = useNavigate();
  const form: RecordForm<{ code: string }> = useRecordForm({
    route: authApi.readInvite,
    draft: null,
    initial: { code: "" },
    request: (body) => ({ body }),
    confirm: null,
    savedMessage: null,
    onSaved: () => replace("Invite", { code: normalizeCode(form.values.code) }),
  });
  return (
    <FrontDoor title={t.title}>
      <TextField
        form={form}
        name="code"
        label={t.code}
        hint={t.hint}
        autoCapitalize="characters"
        placeholder="XXXX-XXXX-XXXX"
      />
      <SaveButton form={form} saveLabel={t.next} />
      <Button kind="quiet" label={t.back} onPress={back} />
    </FrontDoor>
  );
}
