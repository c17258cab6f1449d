import type { CaptureSummary } from "@game-meat/contract/capture-record";
import { speciesName } from "@game-meat/domain/animals";
import { formatCode } from "@game-meat/domain/codes";
import { formatKg } from "@game-meat/domain/units";
import type { Language } from "@game-meat/domain/wording";
import { useLanguage, useText } from "../../i18n/language";
import { Row, Stack } from "../../ui/layout";
import { Text } from "../../ui/text";
import { RADIUS, space, useColors } from "../../ui/theme";
import { TagNumber } from "./tag-number";
import { captureText } from "./text";

export const animalName = (capture: Pick<CaptureSummary, "species" | "speciesOther" | "hunter">, language: Language) =>
  `${speciesName(capture, language)} · ${capture.hunter.displayName}`;

/** Says which animal a screen of the processor's is about. */
export function AnimalHeading({ capture }: { capture: CaptureSummary }) {
  const t = useText(captureText);
  const { code, reception } = capture;
  const weight = reception && t.carcass(formatKg(reception.carcassGrams));
  return (
    <Row style={{ backgroundColor: useColors().stoneTint, borderRadius: RADIUS, padding: space.md }}>
      {reception && <TagNumber number={reception.tagNumber} />}
      <Stack grow gap="none">
        <Text variant="heading">{animalName(capture, useLanguage())}</Text>
        <Text variant="small" muted>
          {[formatCode(code), weight].filter(Boolean).join(" · ")}
        </Text>
      </Stack>
    </Row>
  );
}
