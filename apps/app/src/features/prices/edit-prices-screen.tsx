import type { ReplyOf } from "@game-meat/contract/core/route";
import { type ImportProblem, importsApi } from "@game-meat/contract/imports";
import { type PriceList, pricesApi } from "@game-meat/contract/prices";
import { SPECIES, SPECIES_NAMES, type Species } from "@game-meat/domain/animals";
import { formatDay, isDay, japanDay } from "@game-meat/domain/calendar";
import { MAX_YEN_PER_KG } from "@game-meat/domain/price";
import { formatYen, groupDigits, parseYen } from "@game-meat/domain/units";
import { useState } from "react";
import { useRead } from "../../api/reads";
import { DateField } from "../../forms/fields";
import { FormScreen } from "../../forms/form-screen";
import { perform } from "../../forms/perform";
import { useRecordForm } from "../../forms/use-record-form";
import { defineText, useLanguage, useText } from "../../i18n/language";
import type { Params } from "../../navigation/screens";
import { useNavigate } from "../../navigation/use-navigate";
import { NOTHING } from "../../ui/ask";
import { Button } from "../../ui/button";
import { Chips, choicesOf } from "../../ui/chips";
import { Labelled } from "../../ui/labelled";
import { LoadedScreen } from "../../ui/screen";
import { useWide } from "../../ui/theme";
import { toastSuccess } from "../../ui/toast";
import { FileButtons, ImportProblems } from "../imports/file-buttons";
import { cellKey, gridOf, pricesByCell } from "./grid";
import { type GridValues, PriceGrid } from "./price-grid";
import { priceText } from "./text";

const text = defineText({
  en: {
    confirm: "Save these prices as a new version?",
    dateHint: "Animals received from this day on. Those already graded keep their price.",
    imported: "The file is in the grid. Check it, then save.",
    gridHint: "Leave a cell empty for what you do not buy.",
    pasteHint: "A block copied from Excel pastes in from the chosen cell.",
    backDated: "The date is in the past. Animals already graded keep their price unless they are re-priced.",
  },
  ja: {
    confirm: "この単価で保存しますか？",
    dateHint: "この日以降の受入に適用します。格付け済みの金額は変わりません。",
    imported: "表に読み込みました。確認して保存してください。",
    gridHint: "買い取らないものは空欄にします。",
    pasteHint: "Excel でコピーした範囲は、選んだセルから貼り付けられます。",
    backDated: "過去の日付です。格付け済みの個体は、単価を再適用しない限り変わりません。",
  },
});

const readPrice = (typed: string) => parseYen(typed, { max: MAX_YEN_PER_KG });

function PricesForm({ list, from }: { list: PriceList; from?: string }) {
  const t = { ...useText(priceText), ...useText(text) };
  const language = useLanguage();
  const wide = useWide();
  const { back, go } = useNavigate();
  const [species, setSpecies] = useState<Species>("deer");
  const [rankId, setRankId] = useState<string>();
  const today = japanDay(Date.now());
  const current = pricesByCell(list);

  const cells = SPECIES.flatMap((each) => {
    const { ranks, parts } = gridOf(list, each);
    const nameIn = (tongue: typeof language) => SPECIES_NAMES[each][tongue];
    return ranks.flatMap((rank) =>
      parts.map((part) => ({
        key: cellKey(rank.id, part.id),
        rank,
        part,
        nameIn: (tongue: typeof language) => `${nameIn(tongue)} ${rank.name} ${part.name}`,
      })),
    );
  });

  const form = useRecordForm({
    route: pricesApi.createVersion,
    // Its own for a day in the past, so that neither draft lends the other its date.
    draft: `prices ${from ?? ""}`,
    initial: {
      revision: list.version?.id ?? "",
      effectiveFrom: from && isDay(from) ? from : today,
      cells: Object.fromEntries([...current].map(([key, yen]) => [key, groupDigits(yen)])),
    } as GridValues,
    request: (values, take) => ({
      body: {
        effectiveFrom: values.effectiveFrom,
        prices: cells
          .filter(({ key }) => values.cells[key]?.trim())
          .map(({ key, rank, part, nameIn }) => {
            const price = readPrice(values.cells[key] ?? "");
            // The cell may be in another species' grid, out of sight, so the message names it.
            const named = price.problem && {
              problem: { en: `${nameIn("en")}: ${price.problem.en}`, ja: `${nameIn("ja")}：${price.problem.ja}` },
            };
            return { rankId: rank.id, partTypeId: part.id, yenPerKg: take(`cells.${key}`, named ?? price) };
          }),
      },
    }),
    confirm: {
      title: t.confirm,
      summary: () => [],
      review(_, { body }) {
        const saved = pricesByCell(body);
        const shown = (yen: number | undefined) => (yen === undefined ? NOTHING : formatYen(yen));
        const changes = cells
          .filter(({ key }) => saved.get(key) !== current.get(key))
          .map(({ key, nameIn }) => ({
            label: nameIn(language),
            was: shown(current.get(key)),
            value: shown(saved.get(key)),
          }));
        return {
          rows: [{ label: t.effectiveFrom, value: formatDay(body.effectiveFrom, language) }, ...changes],
          warnings: [body.effectiveFrom < today && list.version !== null && t.backDated],
        };
      },
    },
    onSaved: back,
  });

  const [importErrors, setImportErrors] = useState<ImportProblem[]>([]);
  function fillFromFile({ prices, errors }: ReplyOf<typeof importsApi.prices>) {
    setImportErrors(errors);
    if (errors.length > 0) return;
    for (const price of prices)
      form.setValue(
        `cells.${cellKey(price.rankId, price.partTypeId)}`,
        price.yenPerKg === null ? "" : groupDigits(price.yenPerKg),
      );
    toastSuccess(t.imported);
  }

  const { ranks, parts } = gridOf(list, species);
  const rank = ranks.find(({ id }) => id === rankId) ?? ranks[0];
  return (
    <FormScreen form={form} actions={<Button kind="quiet" label={t.catalogue} onPress={() => go("Catalogue")} />}>
      <DateField form={form} name="effectiveFrom" label={t.effectiveFrom} hint={t.dateHint} />
      <Chips label={t.species} choices={choicesOf(SPECIES_NAMES, language)} value={species} onChange={setSpecies} />
      {!wide && (
        <Chips
          label={t.rank}
          choices={ranks.map(({ id, name }) => ({ value: id, label: name }))}
          value={rank?.id}
          onChange={setRankId}
        />
      )}
      <Labelled label={t.perKg} hint={wide ? `${t.gridHint} ${t.pasteHint}` : t.gridHint}>
        <PriceGrid form={form} parts={parts} ranks={wide ? ranks : ranks.filter((each) => each === rank)} />
      </Labelled>
      <FileButtons
        template={importsApi.pricesTemplate}
        onFile={(body) => perform(importsApi.prices, { body }, { onDone: fillFromFile })}
      />
      <ImportProblems errors={importErrors} />
    </FormScreen>
  );
}

export default function EditPricesScreen({ from }: Params<"EditPrices">) {
  return (
    <LoadedScreen read={useRead(pricesApi.list, {})}>{(list) => <PricesForm list={list} from={from} />}</LoadedScreen>
  );
}
