import type { Capture } from "@game-meat/contract/capture-record";
import type { Lot } from "@game-meat/contract/lots";
import type { Chain } from "@game-meat/contract/trace";
import { METHOD_NAMES } from "@game-meat/domain/animals";
import { formatPercent } from "@game-meat/domain/butchering";
import { formatDay, formatInstant } from "@game-meat/domain/calendar";
import { formatCode } from "@game-meat/domain/codes";
import { PROCESS_NAMES } from "@game-meat/domain/lots";
import { formatKg } from "@game-meat/domain/units";
import Package from "lucide-react-native/icons/package";
import PawPrint from "lucide-react-native/icons/paw-print";
import Store from "lucide-react-native/icons/store";
import { useState } from "react";
import type { Read } from "../../api/reads";
import { commonText } from "../../i18n/common-text";
import { defineText, useLanguage, useText } from "../../i18n/language";
import { goTo } from "../../navigation/use-navigate";
import { Button } from "../../ui/button";
import { Chips } from "../../ui/chips";
import { Stack } from "../../ui/layout";
import { ListRow } from "../../ui/rows";
import { LoadedScreen, Screen } from "../../ui/screen";
import { STATUS_LOOKS, StatusBadge } from "../../ui/status-badge";
import { Step } from "../../ui/step";
import { Text } from "../../ui/text";
import { space } from "../../ui/theme";
import { animalName } from "../captures/animal-heading";
import { positionOf } from "../captures/capture-values";
import { captureText } from "../captures/text";
import { LotBadge } from "../lots/lot-row";
import { SiteMap } from "../map/site-map";
import { safetyText } from "../safety/text";

const text = defineText({
  en: {
    captured: "Captured",
    received: "Received",
    graded: "Graded",
    butchered: "Butchered",
    lots: "Product lots",
    shipped: "Shipped",
    yield: "Yield",
    used: (kg: string) => `${kg} used`,
  },
  ja: {
    captured: "捕獲",
    received: "受入",
    graded: "格付け",
    butchered: "解体",
    lots: "加工ロット",
    shipped: "出荷",
    yield: "歩留まり",
    used: (kg) => `${kg} 使用`,
  },
});

const line = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(" · ");

/** Where the animals were caught, one at a time. */
function Sites({ animals }: { animals: Capture[] }) {
  const { tag, position } = useText(captureText);
  const placed = animals.filter(positionOf);
  const [chosenId, choose] = useState<string>();
  const chosen = placed.find(({ id }) => id === chosenId) ?? placed[0];
  if (!chosen) return null;
  return (
    <Stack gap="sm" style={{ paddingTop: space.sm }}>
      {placed.length > 1 && (
        <Chips
          label={position}
          choices={placed.map(({ id, reception }) => ({ value: id, label: tag(reception?.tagNumber ?? 0) }))}
          value={chosen.id}
          onChange={choose}
        />
      )}
      <SiteMap pin={positionOf(chosen)} />
    </Stack>
  );
}

function ChainPicture({ id, chain: { animals, lots } }: { id: string; chain: Chain }) {
  const t = { ...useText(commonText), ...useText(captureText), ...useText(text) };
  const language = useLanguage();
  const at = (instant: string) => formatInstant(instant, language);
  const shipments = lots.flatMap((lot) => lot.shipments.map((shipment) => ({ ...shipment, lot })));
  const drawn = (lot: Lot, animal: Capture) => lot.sources.find(({ capture }) => capture.id === animal.id)?.grams;

  const stage = (title: string, status: keyof typeof STATUS_LOOKS, describe: (animal: Capture) => string | null) => (
    <Step icon={STATUS_LOOKS[status].icon} title={title} reached={animals.some(describe)}>
      {animals.map(
        (animal) =>
          describe(animal) && (
            <Text key={animal.id} variant="small" muted>
              {line(animals.length > 1 && t.tag(animal.reception?.tagNumber ?? 0), describe(animal))}
            </Text>
          ),
      )}
    </Step>
  );
  // The record that the chain was opened from leads to its own screen, and every other to its own chain.
  const openAnimal = (animal: Capture) => goTo(animal.id === id ? "Capture" : "CaptureTrace", { id: animal.id });
  const openLot = (lot: Lot) => goTo(lot.id === id ? "Lot" : "LotTrace", { id: lot.id });
  const [startLot, startAnimal] = [lots.find((lot) => lot.id === id), animals.find((animal) => animal.id === id)];

  return (
    <Stack gap="none">
      <Step first icon={PawPrint} title={t.captured}>
        {animals.map((animal) => (
          <ListRow
            key={animal.id}
            title={animalName(animal, language)}
            subtitle={line(
              at(animal.capturedAt),
              animal.municipality,
              animal.placeName,
              METHOD_NAMES[animal.method][language],
            )}
            selected={animal === startAnimal}
            trailing={animal.condition && <StatusBadge status={animal.status} condition={animal.condition} />}
            onPress={() => openAnimal(animal)}
          >
            <Text variant="small" muted>
              {line(
                formatCode(animal.code),
                animal.reception && t.tag(animal.reception.tagNumber),
                startLot && t.used(formatKg(drawn(startLot, animal) ?? 0)),
              )}
            </Text>
          </ListRow>
        ))}
        <Sites animals={animals} />
      </Step>
      {stage(
        t.received,
        "received",
        ({ reception: r }) =>
          r && line(at(r.receivedAt), r.receivedBy, `${t.carcassGrams} ${formatKg(r.carcassGrams)}`),
      )}
      {stage(t.graded, "graded", ({ purchase: p }) => p && line(at(p.gradedAt), p.gradedBy, `${t.rank} ${p.rankName}`))}
      {stage(
        t.butchered,
        "butchered",
        ({ butchering: b }) => b && line(at(b.doneAt), b.doneBy, `${t.yield} ${formatPercent(b.yieldPct)}`),
      )}
      <Step icon={Package} title={t.lots} reached={lots.length > 0}>
        {lots.map((lot) => (
          <ListRow
            key={lot.id}
            title={lot.productName}
            subtitle={line(
              lot.number,
              formatDay(lot.producedOn, language),
              lot.process && PROCESS_NAMES[lot.process][language],
              lot.madeBy,
              startAnimal ? t.used(formatKg(drawn(lot, startAnimal) ?? 0)) : formatKg(lot.grams),
            )}
            selected={lot === startLot}
            trailing={<LotBadge lot={lot} />}
            onPress={() => openLot(lot)}
          />
        ))}
      </Step>
      <Step last icon={Store} title={t.shipped} reached={shipments.length > 0}>
        {shipments.map(({ id: key, buyerName, shippedOn, grams, lot }) => (
          <ListRow
            key={key}
            title={buyerName}
            subtitle={line(formatDay(shippedOn, language), lot.number)}
            trailing={formatKg(grams)}
            onPress={() => goTo("Lot", { id: lot.id })}
          />
        ))}
      </Step>
    </Stack>
  );
}

export function ChainScreen({ id, read }: { id: string; read: Read<Chain> }) {
  const { recall } = useText(safetyText);
  return (
    <LoadedScreen read={read}>
      {(chain) => (
        <Screen>
          <ChainPicture id={id} chain={chain} />
          {chain.lots.length > 0 && (
            <Button kind="outlined" destructive label={recall} onPress={() => goTo("Recall", { id })} />
          )}
        </Screen>
      )}
    </LoadedScreen>
  );
}
