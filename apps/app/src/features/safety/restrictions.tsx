import type { Capture, Restriction } from "@game-meat/contract/capture-record";
import { formatInstant } from "@game-meat/domain/calendar";
import { RESTRICTION_NAMES, RESULT_NAMES, TEST_NAMES } from "@game-meat/domain/safety";
import { formatKg } from "@game-meat/domain/units";
import type { Language } from "@game-meat/domain/wording";
import { useState } from "react";
import { useUser } from "../../api/session";
import { useLanguage, useText } from "../../i18n/language";
import { Notice } from "../../ui/notice";
import { Text } from "../../ui/text";
import { CLOSING, CloseForm } from "./close-form";
import { safetyText } from "./text";

export function describeRestriction({ kind, test, grams, reason, result }: Restriction, language: Language) {
  const details = [
    test && test !== "other" && TEST_NAMES[test][language],
    grams && formatKg(grams),
    reason,
    result && RESULT_NAMES[result][language],
  ];
  return safetyText[language].because(RESTRICTION_NAMES[kind][language], details.filter(Boolean).join(" · "));
}

/** What stands against an animal now, with the way to lift it. */
export function Restrictions({ capture }: { capture: Capture }) {
  const t = useText(safetyText);
  const language = useLanguage();
  const { role } = useUser();
  const [closing, setClosing] = useState<Restriction>();
  const mayClose = ({ kind }: Restriction) => role === "admin" || (role === "staff" && kind !== "condemnation");
  return (
    <>
      {capture.restrictions
        .filter(({ closedAt }) => !closedAt)
        .map((restriction) => (
          <Notice
            key={restriction.id}
            tone="danger"
            text={describeRestriction(restriction, language)}
            action={
              mayClose(restriction)
                ? { label: t[CLOSING[restriction.kind]], onPress: () => setClosing(restriction) }
                : undefined
            }
          >
            <Text variant="small">{`${formatInstant(restriction.placedAt, language)} · ${restriction.placedBy}`}</Text>
          </Notice>
        ))}
      {closing && <CloseForm capture={capture} restriction={closing} onClose={() => setClosing(undefined)} />}
    </>
  );
}
