import { type Invite, type User, usersApi } from "@game-meat/contract/users";
import { useState } from "react";
import { call } from "../../api/client";
import { FormScreen } from "../../forms/form-screen";
import { useRecordForm } from "../../forms/use-record-form";
import { commonText } from "../../i18n/common-text";
import { defineText, useLanguage, useText } from "../../i18n/language";
import type { Params } from "../../navigation/screens";
import { useNavigate } from "../../navigation/use-navigate";
import { Button } from "../../ui/button";
import { Screen } from "../../ui/screen";
import { InviteCard } from "./invite-card";
import { PersonFields } from "./person-fields";
import { confirmPerson, personBody, valuesOfPerson } from "./person-values";

const text = defineText({
  en: {
    hunter: "Add a hunter",
    staff: "Add staff",
    confirm: "Add this person?",
    save: "Save and invite",
    invite: "Invite",
  },
  ja: {
    hunter: "捕獲者を追加",
    staff: "スタッフを追加",
    confirm: "この内容で追加しますか？",
    save: "保存して招待する",
    invite: "招待",
  },
});

export default function NewPersonScreen(params: Params<"NewPerson">) {
  const role = params.role === "staff" ? "staff" : "hunter";
  const t = { ...useText(commonText), ...useText(text) };
  const { back } = useNavigate();
  const [added, setAdded] = useState<User & { invite: Invite }>();
  const form = useRecordForm({
    route: usersApi.create,
    draft: `new ${role}`,
    initial: valuesOfPerson({ role }),
    request: (values, take) => ({ body: personBody(values, take) }),
    confirm: confirmPerson(t.confirm, useLanguage()),
    // The first invite's code was lost with its reply, so the person gets a new one.
    correctSaved: async ({ id }, { body }, key) => ({
      ...(await call(usersApi.update, { params: { id }, body }, key)),
      invite: await call(usersApi.reset, { params: { id } }, key),
    }),
    onSaved: setAdded,
  });

  if (added)
    return (
      <Screen title={t.invite} footer={<Button label={t.done} onPress={back} />}>
        <InviteCard person={added} invite={added.invite} />
      </Screen>
    );
  return (
    <FormScreen form={form} title={t[role]} saveLabel={t.save}>
      <PersonFields form={form} />
    </FormScreen>
  );
}
