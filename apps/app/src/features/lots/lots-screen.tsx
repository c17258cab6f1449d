import { lotsApi } from "@game-meat/contract/lots";
import Package from "lucide-react-native/icons/package";
import Plus from "lucide-react-native/icons/plus";
import { usePages } from "../../api/reads";
import { commonText } from "../../i18n/common-text";
import { defineText, useText } from "../../i18n/language";
import type { Params } from "../../navigation/screens";
import { useNavigate } from "../../navigation/use-navigate";
import { Button } from "../../ui/button";
import { Chips } from "../../ui/chips";
import { PagedList } from "../../ui/paged-list";
import { Screen } from "../../ui/screen";
import { useSearchBox } from "../../ui/search-box";
import { SplitView } from "../../ui/split-view";
import { Empty } from "../../ui/states";
import { useWide } from "../../ui/theme";
import { LotRow } from "./lot-row";
import LotScreen from "./lot-screen";
import { lotText } from "./text";

const text = defineText({
  en: {
    stock: "In stock, by expiry",
    find: "Search by number, product or buyer",
    empty: "No lots here",
    hint: "A lot is made from butchered animals.",
  },
  ja: {
    stock: "在庫（期限順）",
    find: "番号・商品名・出荷先で検索",
    empty: "該当するロットはありません",
    hint: "ロットは解体済みの個体から作ります。",
  },
});

export default function LotsScreen({ view = "all", open }: Params<"Lots">) {
  const t = { ...useText(commonText), ...useText(lotText), ...useText(text) };
  const wide = useWide();
  const { go, setParams } = useNavigate();
  const [search, box] = useSearchBox(t.find);
  const pages = usePages(lotsApi.list, { query: { search, inStock: view === "stock" } }, { keepPreviousData: true });
  const list = (
    <Screen scroll={false} footer={<Button icon={Plus} label={t.newLot} onPress={() => go("NewLot")} />}>
      <Chips
        label={t.lot}
        choices={(["all", "stock"] as const).map((value) => ({ value, label: t[value] }))}
        value={view}
        onChange={(chosen) => setParams({ view: chosen })}
      />
      {box}
      <PagedList
        pages={pages}
        empty={<Empty icon={Package} title={t.empty} hint={t.hint} />}
        renderItem={(lot) => (
          <LotRow lot={lot} selected={lot.id === open} onPress={wide ? () => setParams({ open: lot.id }) : undefined} />
        )}
      />
    </Screen>
  );
  return (
    <SplitView
      list={list}
      detail={open && <LotScreen key={open} id={open} />}
      onCloseDetail={() => setParams({ open: undefined })}
    />
  );
}
