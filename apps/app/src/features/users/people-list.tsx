import { importsApi } from "@game-meat/contract/imports";
import { usersApi } from "@game-meat/contract/users";
import Printer from "lucide-react-native/icons/printer";
import Upload from "lucide-react-native/icons/upload";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import { usePages } from "../../api/reads";
import { perform } from "../../forms/perform";
import { defineText, useText } from "../../i18n/language";
import { useNavigate } from "../../navigation/use-navigate";
import { files } from "../../platform/files";
import { Button } from "../../ui/button";
import { Row } from "../../ui/layout";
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
    import: "Import",
    sheets: "Print invites",
    sheetsEffect: "Makes an invite, with its QR code, for every hunter who has not signed in yet.",
    staff: "Add staff",
    none: "No hunters yet",
    hint: "Add one, and hand them the invite.",
  },
  ja: {
    hunters: "捕獲者を追加",
    import: "名簿を取り込む",
    sheets: "招待状を印刷",
    sheetsEffect: "未ログインの捕獲者全員に、QRコードつきの招待状を作ります。",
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

  const printInvites = () =>
    perform(
      importsApi.inviteSheets,
      {},
      { confirm: { title: t.sheets, message: t.sheetsEffect }, onDone: files.print },
    );

  const list = (
    <Screen scroll={false} footer={<Button icon={UserPlus} label={t[group]} onPress={add} />}>
      {group === "hunters" && (
        <Row wrap gap="sm">
          <Button kind="outlined" icon={Upload} label={t.import} onPress={() => go("ImportHunters")} />
          <Button kind="outlined" icon={Printer} label={t.sheets} needsNetwork onPress={printInvites} />
        </Row>
      )}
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
