import { SPECIES_NAMES, STATUS_NAMES } from "@game-meat/domain/animals";
import { formatDay, isDay, isMonth } from "@game-meat/domain/calendar";
import { CONDITION_NAMES } from "@game-meat/domain/safety";
import X from "lucide-react-native/icons/x";
import { useUser } from "../../api/session";
import { defineText, useLanguage, useText } from "../../i18n/language";
import type { Params } from "../../navigation/screens";
import { useNavigate } from "../../navigation/use-navigate";
import { Button } from "../../ui/button";
import { choicesOf } from "../../ui/chips";
import { Row } from "../../ui/layout";
import { MonthSelect, Select } from "../../ui/select";
import { space } from "../../ui/theme";
import { PersonSelect } from "../users/person-select";
import { captureText } from "./text";

const text = defineText({
  en: { month: "Month", received: (from: string, to: string) => `Received ${from} – ${to}`, oneRank: "One rank" },
  ja: { month: "捕獲月", received: (from, to) => `受入 ${from}〜${to}`, oneRank: "ランクで絞り込み中" },
});

export function CaptureFilters({
  status,
  condition,
  search,
  species,
  month,
  hunterId,
  rankId,
  receivedFrom,
  receivedTo,
}: Params<"Captures">) {
  const t = { ...useText(captureText), ...useText(text) };
  const language = useLanguage();
  const { role } = useUser();
  const { setParams } = useNavigate();
  const day = (given = "") => (isDay(given) ? formatDay(given, language) : "");
  return (
    <Row wrap gap="sm" style={{ paddingBottom: space.sm }}>
      <Select<string>
        label={t.status}
        choices={choicesOf({ ...STATUS_NAMES, ...CONDITION_NAMES }, language)}
        value={condition ?? status}
        onChange={(value = "") =>
          setParams({
            status: value in STATUS_NAMES ? value : undefined,
            condition: value in CONDITION_NAMES ? value : undefined,
          })
        }
      />
      <Select<string>
        label={t.species}
        choices={choicesOf(SPECIES_NAMES, language)}
        value={species}
        onChange={(value) => setParams({ species: value })}
      />
      <MonthSelect
        label={t.month}
        value={month && isMonth(month) ? month : undefined}
        onChange={(value) => setParams({ month: value })}
      />
      {role !== "hunter" && (
        <PersonSelect
          label={t.hunter}
          group="hunters"
          value={hunterId}
          onChange={(value) => setParams({ hunterId: value })}
        />
      )}
      {receivedFrom || receivedTo ? (
        <Button
          kind="outlined"
          icon={X}
          label={t.received(day(receivedFrom), day(receivedTo))}
          onPress={() => setParams({ receivedFrom: undefined, receivedTo: undefined })}
        />
      ) : null}
      {search ? (
        <Button kind="outlined" icon={X} label={search} onPress={() => setParams({ search: undefined })} />
      ) : null}
      {rankId ? (
        <Button kind="outlined" icon={X} label={t.oneRank} onPress={() => setParams({ rankId: undefined })} />
      ) : null}
    </Row>
  );
}
