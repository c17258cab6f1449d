import { type User, usersApi } from "@game-meat/contract/users";
import { useRead } from "../../api/reads";
import { FormScreen } from "../../forms/form-screen";
import { useRecordForm } from "../../forms/use-record-form";
import { commonText } from "../../i18n/common-text";
import { useLanguage, useText } from "../../i18n/language";
import type { Params } from "../../navigation/screens";
import { useNavigate } from "../../navigation/use-navigate";
import { LoadedScreen } from "../../ui/screen";
import { PersonFields } from "./person-fields";
import { confirmPerson, personBody, valuesOfPerson } from "./person-values";

function EditPersonForm({ person }: { person: User }) {
  const { back } = useNavigate();
  const form = useRecordForm({
    route: usersApi.update,
    draft: `person ${person.id}`,
    initial: valuesOfPerson(person),
    request: (values, take) => ({ params: { id: person.id }, body: personBody(values, take) }),
    confirm: confirmPerson(useText(commonText).confirmCorrection, useLanguage()),
    onSaved: back,
  });
  return (
    <FormScreen form={form} title={person.displayName}>
      <PersonFields form={form} />
    </FormScreen>
  );
}

export default function EditPersonScreen({ id }: Params<"EditPerson">) {
  return (
    <LoadedScreen read={useRead(usersApi.get, { params: { id } })}>
      {(person) => <EditPersonForm person={person} />}
    </LoadedScreen>
  );
}
