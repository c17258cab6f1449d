import type { CaptureSummary } from "@game-meat/contract/capture-record";
import { speciesName } from "@game-meat/domain/animals";
import { formatCode } from "@game-meat/domain/codes";
import { formatKg } from "@game-meat/domain/units";
import type { Language } from "@game-meat/domain/wording";
import { useLanguage, useText } from "../../i18n/language";
import { Stack } from "../../ui/layout";
import { Text } from "../../ui/text";
import { RADIUS, space, useColors } from "../../ui/theme";
import { captureText } from "./text";

export const animalName = (capture: Pick<CaptureSummary, "species" | "speciesOther" | "hunter">, language: Language) =>
  `${speciesName(capture, language)} · ${capture.hunter.displayName}`;

/** Says which animal a stage's form is for. */
export function AnimalHeading({ capture }: { capture: CaptureSummary }) {
  const t = useText(captureText);
  const weight =
    capture.reception &&
    `${t.tag(capture.reception.tagNumber)} · ${t.carcassGrams} ${formatKg(capture.reception.carcassGrams)}`;
  return (
    <Stack gap="none" style={{ backgroundColor: useColors().stoneTint, borderRadius: RADIUS, padding: space.md }}>
      <Text variant="heading">{animalName(capture, useLanguage())}</Text>
      <Text variant="small" muted>
        {[formatCode(capture.code), weight].filter(Boolean).join(" · ")}
      </Text>
    </Stack>
  );
}
