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

type Animal = Pick<CaptureSummary, "species" | "speciesOther" | "hunter">;

export const animalName = (capture: Animal, language: Language) =>
  `${speciesName(capture, language)} · ${capture.hunter.displayName}`;

/** For use inside a sentence, where `animalName` would read as if the hunter were meant. */
export const huntersAnimal = (capture: Animal, language: Language) =>
  captureText[language].ofHunter(capture.hunter.displayName, speciesName(capture, language));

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
