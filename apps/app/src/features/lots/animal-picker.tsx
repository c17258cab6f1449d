import type { CaptureSummary } from "@game-meat/contract/capture-record";
import { capturesApi } from "@game-meat/contract/captures";
import { formatKg } from "@game-meat/domain/units";
import ScanLine from "lucide-react-native/icons/scan-line";
import { useState } from "react";
import { usePages } from "../../api/reads";
import { commonText } from "../../i18n/common-text";
import { defineText, useLanguage, useText } from "../../i18n/language";
import { Button } from "../../ui/button";
import { Dialog } from "../../ui/dialog";
import { Stack } from "../../ui/layout";
import { Notice } from "../../ui/notice";
import { ListRow } from "../../ui/rows";
import { useSearchBox } from "../../ui/search-box";
import { ShowMore } from "../../ui/show-more";
import { Empty, Loaded } from "../../ui/states";
import { CodeEntry } from "../receptions/code-entry";
import { lookUp } from "../receptions/look-up";
import { sourceOf } from "./lot-values";
import { lotText } from "./text";

const text = defineText({
  en: {
    title: "Add an animal",
    find: "Search by tag, code or hunter",
    scan: "Scan",
    empty: "No butchered animal has meat left",
    unusable: "Only a butchered animal that has meat left and is not on hold can be used.",
  },
  ja: {
    title: "個体を追加",
    find: "タグ番号・個体番号・捕獲者で検索",
    scan: "スキャン",
    empty: "残りのある解体済みの個体はありません",
    unusable: "使えるのは、解体済みで残りがあり、保留中でない個体だけです。",
  },
});

export function AnimalPicker({
  taken,
  onPick,
  onClose,
}: {
  taken: string[];
  onPick(capture: CaptureSummary): void;
  onClose(): void;
}) {
  const t = { ...useText(commonText), ...useText(lotText), ...useText(text) };
  const language = useLanguage();
  const [scanning, setScanning] = useState(false);
  const [problem, setProblem] = useState<string>();
  const [search, box] = useSearchBox(t.find);
  const pages = usePages(capturesApi.list, { query: { inStock: true, search } }, { keepPreviousData: true });

  async function scan(scanned: string) {
    const found = await lookUp(scanned, language);
    if ("capture" in found && !found.capture.condition && (found.capture.butchering?.leftGrams ?? 0) > 0)
      onPick(found.capture);
    else setProblem("problem" in found ? found.problem : t.unusable);
  }

  const actions = (
    <>
      <Button
        kind="outlined"
        icon={scanning ? undefined : ScanLine}
        label={scanning ? t.search : t.scan}
        onPress={() => setScanning(!scanning)}
      />
      <Button kind="outlined" label={t.close} onPress={onClose} />
    </>
  );
  return (
    <Dialog title={t.title} onClose={onClose} actions={actions}>
      {problem ? <Notice tone="danger" text={problem} /> : null}
      {scanning ? (
        <CodeEntry onCode={scan} />
      ) : (
        <Stack gap="none">
          {box}
          <Loaded read={pages}>
            {(animals) =>
              animals.length === 0 ? (
                <Empty title={t.empty} />
              ) : (
                animals
                  .filter(({ id }) => !taken.includes(id))
                  .map((each) => (
                    <ListRow
                      key={each.id}
                      title={sourceOf(each, language).name}
                      trailing={t.left(formatKg(each.butchering?.leftGrams ?? 0))}
                      onPress={() => onPick(each)}
                    />
                  ))
              )
            }
          </Loaded>
          <ShowMore pages={pages} />
        </Stack>
      )}
    </Dialog>
  );
}
