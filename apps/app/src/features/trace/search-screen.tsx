import { capturesApi } from "@game-meat/contract/captures";
import { documentsApi } from "@game-meat/contract/documents";
import { lotsApi } from "@game-meat/contract/lots";
import { usersApi } from "@game-meat/contract/users";
import ScanLine from "lucide-react-native/icons/scan-line";
import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { together, useRead } from "../../api/reads";
import { useMay } from "../../api/session";
import { commonText } from "../../i18n/common-text";
import { defineText, useLanguage, useText } from "../../i18n/language";
import { goTo } from "../../navigation/use-navigate";
import { Button } from "../../ui/button";
import { Section } from "../../ui/layout";
import { Screen } from "../../ui/screen";
import { useSearchBox } from "../../ui/search-box";
import { Empty, Loaded } from "../../ui/states";
import { toastError } from "../../ui/toast";
import { CaptureRow } from "../captures/capture-row";
import { DocumentRow } from "../documents/document-row";
import { LotRow } from "../lots/lot-row";
import { CodeEntry } from "../receptions/code-entry";
import { lookUp } from "../receptions/look-up";
import { PersonRow } from "../users/person-row";

const text = defineText({
  en: {
    find: "Search everything",
    hint: "A code, tag, lot, product, buyer, place, person or document number.",
    scan: "Scan",
    nothing: "Nothing matches",
    animals: "Animals",
    lots: "Lots",
    people: "Hunters",
  },
  ja: {
    find: "すべてから検索",
    hint: "個体番号、タグ番号、ロット、商品名、出荷先、場所、氏名、書類番号で探せます。",
    scan: "スキャン",
    nothing: "該当するものはありません",
    animals: "個体",
    lots: "ロット",
    people: "捕獲者",
  },
});

function Results({ search }: { search: string }) {
  const t = { ...useText(commonText), ...useText(text) };
  const managesPeople = useMay(usersApi.create);
  const [query, options] = [{ search, limit: 8 }, { keepPreviousData: true }];
  const read = together(
    useRead(lotsApi.list, { query }, options),
    useRead(capturesApi.list, { query }, options),
    useRead(usersApi.list, { query: { ...query, group: "hunters" } }, options),
    useRead(documentsApi.list, { query }, options),
  );
  const openHunter = (id: string) => (managesPeople ? goTo("Person", { id }) : goTo("Balance", { hunterId: id }));
  return (
    <Loaded read={read}>
      {([lots, animals, people, documents]) => {
        const sections = [
          [
            t.lots,
            lots.items.map((lot) => <LotRow key={lot.id} lot={lot} onPress={() => goTo("LotTrace", { id: lot.id })} />),
          ],
          [
            t.people,
            people.items.map((person) => (
              <PersonRow key={person.id} person={person} onPress={() => openHunter(person.id)} />
            )),
          ],
          [
            t.animals,
            animals.items.map((capture) => (
              <CaptureRow key={capture.id} capture={capture} onPress={() => goTo("CaptureTrace", { id: capture.id })} />
            )),
          ],
          [t.documents, documents.items.map((document) => <DocumentRow key={document.id} document={document} />)],
        ] as const;
        const found = sections.filter(([, rows]) => rows.length > 0);
        const allAnimals = animals.nextCursor && (
          <Button kind="quiet" label={t.seeAll} onPress={() => goTo("Captures", { search })} />
        );
        return found.length === 0 ? (
          <Empty title={t.nothing} hint={t.hint} />
        ) : (
          found.map(([title, rows]) => (
            <Section key={title} title={title} aside={title === t.animals && allAnimals}>
              {rows}
            </Section>
          ))
        );
      }}
    </Loaded>
  );
}

export default function SearchScreen() {
  const t = { ...useText(commonText), ...useText(text) };
  const language = useLanguage();
  const [search, box] = useSearchBox(t.find);
  const [scanning, setScanning] = useState(false);

  async function trace(scanned: string) {
    const found = await lookUp(scanned, language);
    if ("problem" in found) return toastError(found.problem);
    setScanning(false);
    if ("lot" in found) goTo("LotTrace", { id: found.lot.id });
    else goTo("CaptureTrace", { id: found.capture.id });
  }

  return (
    <Screen
      actions={
        <Button
          kind="quiet"
          icon={scanning ? Search : ScanLine}
          label={scanning ? t.search : t.scan}
          onPress={() => setScanning(!scanning)}
        />
      }
    >
      {scanning ? <CodeEntry onCode={trace} /> : box}
      {!scanning && (search ? <Results search={search} /> : <Empty icon={Search} title={t.find} hint={t.hint} />)}
    </Screen>
  );
}
