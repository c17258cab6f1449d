import { type PartType, type PriceList, pricesApi } from "@game-meat/contract/prices";
import { MEAT_USE_NAMES, SPECIES_NAMES, type Species } from "@game-meat/domain/animals";
import { formatDay } from "@game-meat/domain/calendar";
import { groupDigits } from "@game-meat/domain/units";
import History from "lucide-react-native/icons/history";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import Pencil from "lucide-react-native/icons/pencil";
import Percent from "lucide-react-native/icons/percent";
import { useState } from "react";
import { useRead } from "../../api/reads";
import { useMay } from "../../api/session";
import { defineText, useLanguage, useText } from "../../i18n/language";
import type { Params } from "../../navigation/screens";
import { goTo } from "../../navigation/use-navigate";
import { Button } from "../../ui/button";
import { Chips, choicesOf } from "../../ui/chips";
import { Section, Stack } from "../../ui/layout";
import { Notice } from "../../ui/notice";
import { ListRow } from "../../ui/rows";
import { Screen } from "../../ui/screen";
import { Empty, Loaded } from "../../ui/states";
import { type Column, Table } from "../../ui/table";
import { Text } from "../../ui/text";
import { cellKey, gridOf, pricesByCell } from "./grid";
import { priceText } from "./text";

const text = defineText({
  en: {
    since: (day: string) => `From ${day}`,
    none: "No prices are in force today.",
    notBought: "No prices for this species",
    change: "Change prices",
    history: "Price history",
    taxRates: "Tax rates",
  },
  ja: {
    since: (day) => `${day}から適用`,
    none: "本日適用される単価はまだありません。",
    notBought: "この獣種の単価はありません",
    change: "単価を変更",
    history: "単価の履歴",
    taxRates: "消費税率",
  },
});

function PriceTable({ list, past }: { list: PriceList; past: boolean }) {
  const t = { ...useText(priceText), ...useText(text) };
  const language = useLanguage();
  const [species, setSpecies] = useState<Species>("deer");
  const { ranks, parts } = gridOf(list, species, past);
  const prices = pricesByCell(list);
  const bought = parts.filter((part) => ranks.some((rank) => prices.has(cellKey(rank.id, part.id))));
  const columns: Column<PartType>[] = [
    { title: t.part, flex: 1.45, cell: ({ name }) => name },
    ...ranks.map((rank) => ({
      title: rank.name,
      figure: true,
      flex: rank.name.length > 3 ? 1.3 : 1,
      cell: (part: PartType) => {
        const price = prices.get(cellKey(rank.id, part.id));
        return price === undefined ? "—" : groupDigits(price);
      },
    })),
  ];
  return (
    <>
      <Chips label={t.species} choices={choicesOf(SPECIES_NAMES, language)} value={species} onChange={setSpecies} />
      {list.version ? (
        <Stack gap="none">
          <Text strong>{t.perKg}</Text>
          <Text variant="small" muted>
            {t.since(formatDay(list.version.effectiveFrom, language))}
          </Text>
          {bought.length === 0 ? (
            <Empty title={t.notBought} />
          ) : (
            <Table columns={columns} items={bought} keyOf={({ id }) => id} minWidth={columns.length * 70} />
          )}
        </Stack>
      ) : (
        <Notice text={t.none} />
      )}
      <Section title={t.criteria}>
        {ranks.map(({ id, name, criteria, use }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={criteria}
            trailing={
              <Text variant="small" muted>
                {MEAT_USE_NAMES[use][language]}
              </Text>
            }
          />
        ))}
      </Section>
    </>
  );
}

export default function PricesScreen({ versionId }: Params<"Prices">) {
  const t = { ...useText(priceText), ...useText(text) };
  const mayChange = useMay(pricesApi.createVersion) && !versionId;
  const maySeeHistory = useMay(pricesApi.versions) && !versionId;
  return (
    <Screen footer={mayChange && <Button icon={Pencil} label={t.change} onPress={() => goTo("EditPrices")} />}>
      <Loaded read={useRead(pricesApi.list, { query: { versionId } })}>
        {(list) => <PriceTable list={list} past={!!versionId} />}
      </Loaded>
      <Stack gap="none">
        {mayChange && <ListRow icon={ListOrdered} title={t.catalogue} onPress={() => goTo("Catalogue")} />}
        {maySeeHistory && <ListRow icon={History} title={t.history} onPress={() => goTo("PriceHistory")} />}
        {mayChange && <ListRow icon={Percent} title={t.taxRates} onPress={() => goTo("TaxRates")} />}
      </Stack>
    </Screen>
  );
}
