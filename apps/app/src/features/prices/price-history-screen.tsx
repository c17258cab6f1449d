import { pricesApi } from "@game-meat/contract/prices";
import { formatDay, formatInstant } from "@game-meat/domain/calendar";
import { usePages } from "../../api/reads";
import { counted } from "../../i18n/counted";
import { defineText, useLanguage, useText } from "../../i18n/language";
import { goTo } from "../../navigation/use-navigate";
import { PagedList } from "../../ui/paged-list";
import { ListRow } from "../../ui/rows";
import { Screen } from "../../ui/screen";
import { Empty } from "../../ui/states";

const text = defineText({
  en: {
    from: (day: string) => `From ${day}`,
    saved: (at: string, by: string) => `Saved ${at} by ${by}`,
    count: (prices: number) => counted(prices, "price"),
    none: "No prices have been saved yet",
  },
  ja: {
    from: (day) => `${day}から適用`,
    saved: (at, by) => `${at} ${by}が保存`,
    count: (prices) => `${prices}件`,
    none: "単価はまだ保存されていません",
  },
});

export default function PriceHistoryScreen() {
  const t = useText(text);
  const language = useLanguage();
  return (
    <Screen scroll={false}>
      <PagedList
        pages={usePages(pricesApi.versions, {})}
        empty={<Empty title={t.none} />}
        renderItem={({ id, effectiveFrom, createdAt, createdBy, priceCount }) => (
          <ListRow
            title={t.from(formatDay(effectiveFrom, language))}
            subtitle={t.saved(formatInstant(createdAt, language), createdBy)}
            trailing={t.count(priceCount)}
            onPress={() => goTo("Prices", { versionId: id })}
          />
        )}
      />
    </Screen>
  );
}
