import { changeLogApi, type LogEntry } from "@game-meat/contract/change-log";
import X from "lucide-react-native/icons/x";
import { usePages } from "../../api/reads";
import { defineText, useText } from "../../i18n/language";
import type { Params } from "../../navigation/screens";
import { useNavigate } from "../../navigation/use-navigate";
import { Button } from "../../ui/button";
import { Row } from "../../ui/layout";
import { PagedList } from "../../ui/paged-list";
import { PeriodFilter } from "../../ui/period-filter";
import { Screen } from "../../ui/screen";
import { Empty } from "../../ui/states";
import { space } from "../../ui/theme";
import { PersonSelect } from "../users/person-select";
import { LogRow } from "./log-row";

const text = defineText({
  en: { user: "User", oneRecord: "One record", none: "No changes match" },
  ja: {
    user: "操作した人",
    oneRecord: "1件の記録で絞り込み中",
    none: "該当する変更はありません",
  },
});

export default function ChangeLogScreen(query: Params<"ChangeLog">) {
  const t = useText(text);
  const { setParams } = useNavigate();
  const narrowTo = ({ recordId, before, after }: LogEntry) =>
    setParams({ recordId: (after ?? before)?.capture_id ?? recordId });
  return (
    <Screen scroll={false}>
      <PagedList
        pages={usePages(changeLogApi.list, { query })}
        empty={<Empty title={t.none} />}
        renderItem={(entry) => <LogRow entry={entry} onNarrow={query.recordId ? undefined : () => narrowTo(entry)} />}
        header={
          <Row wrap gap="sm" style={{ alignItems: "flex-end", paddingBottom: space.sm }}>
            <PeriodFilter from={query.from} to={query.to} onChange={setParams} />
            <PersonSelect label={t.user} value={query.userId} onChange={(userId) => setParams({ userId })} />
            {query.recordId ? (
              <Button kind="outlined" icon={X} label={t.oneRecord} onPress={() => setParams({ recordId: undefined })} />
            ) : null}
          </Row>
        }
      />
    </Screen>
  );
}
