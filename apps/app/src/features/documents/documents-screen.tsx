import { documentsApi } from "@game-meat/contract/documents";
import { DOCUMENT_NAMES, type DocumentType } from "@game-meat/domain/documents/content";
import { parseYen } from "@game-meat/domain/units";
import FileText from "lucide-react-native/icons/file-text";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { usePages } from "../../api/reads";
import { useMay } from "../../api/session";
import { defineText, useLanguage, useText } from "../../i18n/language";
import type { Params } from "../../navigation/screens";
import { useNavigate } from "../../navigation/use-navigate";
import { Button } from "../../ui/button";
import { Checkbox } from "../../ui/checkbox";
import { choicesOf } from "../../ui/chips";
import { Labelled } from "../../ui/labelled";
import { Row } from "../../ui/layout";
import { PagedList } from "../../ui/paged-list";
import { PeriodFilter } from "../../ui/period-filter";
import { Screen } from "../../ui/screen";
import { Dropdown, Select } from "../../ui/select";
import { SplitView } from "../../ui/split-view";
import { Empty } from "../../ui/states";
import { TextBox } from "../../ui/text-box";
import { space, useWide } from "../../ui/theme";
import { AnimalHeading } from "../captures/animal-heading";
import { useCapture } from "../captures/use-capture";
import { PersonSelect } from "../users/person-select";
import { DocumentRow } from "./document-row";
import DocumentScreen from "./document-screen";
import { OutdatedNotice } from "./outdated-notice";
import { documentText } from "./text";

const text = defineText({
  en: {
    more: "Date and amount",
    narrowed: "Date and amount set",
    minYen: "Amount from",
    maxYen: "Amount up to",
    showDeleted: "Show deleted documents",
    empty: "No documents here",
    hint: "Documents that the processor issues appear here.",
  },
  ja: {
    more: "日付・金額",
    narrowed: "日付・金額で絞り込み中",
    minYen: "金額の下限",
    maxYen: "金額の上限",
    showDeleted: "削除した書類を表示",
    empty: "該当する書類はありません",
    hint: "処理施設が発行した書類が、ここに表示されます。",
  },
});

const NO_AMOUNTS = { minYen: "", maxYen: "" };

export default function DocumentsScreen({ open, type, deleted, ...filters }: Params<"Documents">) {
  const t = { ...useText(documentText), ...useText(text) };
  const language = useLanguage();
  const wide = useWide();
  const { go, setParams } = useNavigate();
  const [mayIssue, mayDelete] = [useMay(documentsApi.issue), useMay(documentsApi.delete)];
  const { hunterId, captureId, from, to } = filters;
  const animal = useCapture(captureId).data;

  const [amounts, setAmounts] = useState(NO_AMOUNTS);
  const amount = (bound: keyof typeof amounts) =>
    amounts[bound].trim() ? parseYen(amounts[bound]) : { value: undefined, problem: undefined };
  const [minYen, maxYen] = [amount("minYen"), amount("maxYen")].map((parsed) =>
    parsed.problem ? undefined : parsed.value,
  );
  const pages = usePages(documentsApi.list, {
    query: { ...filters, type: type as DocumentType, minYen, maxYen, deleted: deleted === "true" },
  });

  function widen() {
    setAmounts(NO_AMOUNTS);
    setParams({ from: undefined, to: undefined, deleted: undefined });
  }

  const header = (
    <Row wrap gap="sm" style={{ paddingBottom: space.sm }}>
      <Select<string>
        label={t.type}
        choices={choicesOf(DOCUMENT_NAMES, language)}
        value={type}
        onChange={(value) => setParams({ type: value })}
      />
      {mayIssue && (
        <PersonSelect
          label={t.hunter}
          group="hunters"
          value={hunterId}
          onChange={(value) => setParams({ hunterId: value })}
        />
      )}
      <Dropdown
        label={t.more}
        chosen={from || to || minYen || maxYen || deleted ? t.narrowed : undefined}
        onClear={widen}
      >
        {() => (
          <>
            <PeriodFilter from={from} to={to} onChange={setParams} />
            {(["minYen", "maxYen"] as const).map((bound) => (
              <Labelled key={bound} label={t[bound]} error={amount(bound).problem?.[language]}>
                <TextBox
                  label={t[bound]}
                  value={amounts[bound]}
                  onChangeText={(typed) => setAmounts({ ...amounts, [bound]: typed })}
                  inputMode="numeric"
                  unit="¥"
                  figure
                />
              </Labelled>
            ))}
            {mayDelete && (
              <Checkbox
                label={t.showDeleted}
                checked={deleted === "true"}
                onChange={(shown) => setParams({ deleted: shown ? "true" : undefined })}
              />
            )}
          </>
        )}
      </Dropdown>
    </Row>
  );
  const list = (
    <Screen
      scroll={false}
      footer={
        mayIssue && <Button icon={Plus} label={t.issue} onPress={() => go("NewDocument", { captureId, hunterId })} />
      }
    >
      {animal && <AnimalHeading capture={animal} />}
      {mayIssue && <OutdatedNotice hunterId={hunterId} captureId={captureId} />}
      <PagedList
        pages={pages}
        header={header}
        empty={<Empty icon={FileText} title={t.empty} hint={mayIssue ? undefined : t.hint} />}
        renderItem={(document) => (
          <DocumentRow
            document={document}
            selected={document.id === open}
            onPress={wide ? () => setParams({ open: document.id }) : undefined}
          />
        )}
      />
    </Screen>
  );
  return (
    <SplitView
      list={list}
      detail={open && <DocumentScreen key={open} id={open} />}
      onCloseDetail={() => setParams({ open: undefined })}
    />
  );
}
