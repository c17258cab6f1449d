import { type User, usersApi } from "@game-meat/contract/users";
import { usePages, useRead } from "../../api/reads";
import { commonText } from "../../i18n/common-text";
import { useText } from "../../i18n/language";
import { Stack } from "../../ui/layout";
import { useSearchBox } from "../../ui/search-box";
import { Dropdown } from "../../ui/select";
import { ShowMore } from "../../ui/show-more";
import { Empty, Loaded } from "../../ui/states";
import { PersonRow } from "./person-row";
import { personText } from "./text";

type Group = "hunters" | "staff";

/** People in the order of their readings, to search and pick from. */
export function PersonPicker({ group, onPick }: { group?: Group; onPick(person: User): void }) {
  const t = { ...useText(commonText), ...useText(personText) };
  const [search, box] = useSearchBox(t.search);
  const pages = usePages(usersApi.list, { query: { group, search } }, { keepPreviousData: true });
  return (
    <Stack gap="none" style={{ minHeight: 320 }}>
      {box}
      <Loaded read={pages}>
        {(people) =>
          people.length === 0 ? (
            <Empty title={t.nobody} />
          ) : (
            people.map((person) => <PersonRow key={person.id} picking person={person} onPress={() => onPick(person)} />)
          )
        }
      </Loaded>
      <ShowMore pages={pages} />
    </Stack>
  );
}

export const usePerson = (id: string | undefined) => useRead(usersApi.get, id ? { params: { id } } : null);

interface PersonSelectProps {
  label: string;
  group?: Group;
  value: string | undefined;
  onChange(id: string | undefined): void;
  required?: boolean;
}

export function PersonSelect({ label, group, value, onChange, required }: PersonSelectProps) {
  const chosen = usePerson(value).data;
  return (
    <Dropdown label={label} chosen={chosen?.displayName} onClear={required ? undefined : () => onChange(undefined)}>
      {(closing) => <PersonPicker group={group} onPick={closing(({ id }) => onChange(id))} />}
    </Dropdown>
  );
}
