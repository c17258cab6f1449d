import { usersApi } from "@game-meat/contract/users";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import { usePages } from "../../api/reads";
import { defineText, useText } from "../../i18n/language";
import { useNavigate } from "../../navigation/use-navigate";
import { Button } from "../../ui/button";
import { PagedList } from "../../ui/paged-list";
import { Screen } from "../../ui/screen";
import { useSearchBox } from "../../ui/search-box";
import { SplitView } from "../../ui/split-view";
import { Empty } from "../../ui/states";
import { useWide } from "../../ui/theme";
import { PersonRow } from "./person-row";
import PersonScreen from "./person-screen";
import { personText } from "./text";

const text = defineText({
  en: {
    hunters: "Add a hunter",
    staff: "Add staff",
    none: "No hunters yet",
    hint: "Add one, and hand them the invite.",
  },
  ja: {
    hunters: "捕獲者を追加",
    staff: "スタッフを追加",
    none: "捕獲者はまだいません",
    hint: "捕獲者を追加して、招待を渡してください。",
  },
});

export function PeopleList({ group, open }: { group: "hunters" | "staff"; open?: string }) {
  const t = { ...useText(personText), ...useText(text) };
  const wide = useWide();
  const { go, setParams } = useNavigate();
  const [search, box] = useSearchBox(t.search);
  const pages = usePages(usersApi.list, { query: { group, search } }, { keepPreviousData: true });
  const add = () => go("NewPerson", { role: group === "hunters" ? "hunter" : "staff" });

  const list = (
    <Screen scroll={false} footer={<Button icon={UserPlus} label={t[group]} onPress={add} />}>
      {box}
      <PagedList
        pages={pages}
        empty={search ? <Empty title={t.nobody} /> : <Empty icon={Users} title={t.none} hint={t.hint} />}
        renderItem={(person) => (
          <PersonRow
            person={person}
            selected={person.id === open}
            onPress={() => (wide ? setParams({ open: person.id }) : go("Person", { id: person.id }))}
          />
        )}
      />
    </Screen>
  );
  return (
    <SplitView
      list={list}
      detail={open && <PersonScreen key={open} id={open} />}
      onCloseDetail={() => setParams({ open: undefined })}
    />
  );
}
