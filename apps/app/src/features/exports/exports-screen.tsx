import { exportsApi, type SheetName, sheetRoutes } from "@game-meat/contract/exports";
import { fetchFile } from "../../api/files";
import { defineText, useText } from "../../i18n/language";
import type { Params } from "../../navigation/screens";
import { useNavigate } from "../../navigation/use-navigate";
import { Button } from "../../ui/button";
import { Section } from "../../ui/layout";
import { ListRow } from "../../ui/rows";
import { Screen } from "../../ui/screen";
import { PeriodPicker, periodIn } from "../analysis/period-picker";
import { SheetButtons } from "./sheet-buttons";

const text = defineText({
  en: {
    accounts: "For your accountant",
    town: "For the town and the ministry",
    purchases: ["Purchases", "With tax per rate, registration and deductible share"],
    payments: ["Payments", "By the day that they were made"],
    analysis: ["Totals by hunter", "Other groupings are under Analysis"],
    captures: ["Capture list", "By capture date, with municipality and mesh"],
    survey: ["Head count and weight", "By species and use"],
    confirmations: ["Delivery confirmations", "A page per hunter, for bounty claims"],
  },
  ja: {
    accounts: "経理・税理士向け",
    town: "市町村・国への報告",
    purchases: ["仕入台帳", "税率別の消費税額、登録番号、控除割合つき"],
    payments: ["支払一覧", "支払日で集計"],
    analysis: ["捕獲者別の集計", "ほかの単位は「分析」から出力できます"],
    captures: ["捕獲一覧", "捕獲日で集計。市町村とメッシュ番号つき"],
    survey: ["処理頭数・重量", "獣種・用途別"],
    confirmations: ["搬入確認書", "捕獲者ごとに作成。報奨金の申請用"],
  },
});

export default function ExportsScreen(params: Params<"Exports">) {
  const t = useText(text);
  const { setParams } = useNavigate();
  const query = periodIn(params);
  const words = ([title = "", subtitle]: string[]) => ({ title, subtitle });
  const sheet = (name: SheetName) => (
    <ListRow
      key={name}
      {...words(t[name])}
      trailing={<SheetButtons name={words(t[name]).title} routes={sheetRoutes[name]} query={query} />}
    />
  );
  return (
    <Screen>
      <PeriodPicker period={query} onChange={setParams} />
      <Section title={t.accounts}>{(["purchases", "payments", "analysis"] as const).map(sheet)}</Section>
      <Section title={t.town}>
        {(["captures", "survey"] as const).map(sheet)}
        <ListRow
          {...words(t.confirmations)}
          trailing={
            <Button
              kind="outlined"
              label="PDF"
              needsNetwork
              onPress={() => fetchFile(exportsApi.deliveryConfirmations, { query })}
            />
          }
        />
      </Section>
    </Screen>
  );
}
