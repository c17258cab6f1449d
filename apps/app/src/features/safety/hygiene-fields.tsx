import {
  type Hygiene,
  NO_SIGNS,
  type Question,
  type QuestionKey,
  questionsFor,
  SIGNS,
  usualAnswers,
} from "@game-meat/domain/hygiene";
import { ChoiceField, DateField, TextField } from "../../forms/fields";
import type { RecordForm } from "../../forms/use-record-form";
import { useLanguage, useText } from "../../i18n/language";
import { Button } from "../../ui/button";
import { Checkbox } from "../../ui/checkbox";
import { choicesOf } from "../../ui/chips";
import { Disclosure } from "../../ui/disclosure";
import { Section } from "../../ui/layout";
import { Text } from "../../ui/text";
import type { CaptureValues } from "../captures/capture-values";
import { hygieneText, noSignSeen } from "./hygiene-rows";

export function HygieneFields({ form, last = {} }: { form: RecordForm<CaptureValues>; last?: Hygiene }) {
  const t = useText(hygieneText);
  const language = useLanguage();
  const { hygiene } = form.values;
  const usual = Object.entries(usualAnswers(last)) as [QuestionKey, string][];
  const answer = (key: string, value: string) => form.setValue(`hygiene.${key as QuestionKey}`, value);

  function field([key, { answers, ...question }]: [QuestionKey, Question]) {
    const shared = { form, name: `hygiene.${key}`, label: question[language], optional: true } as const;
    if (answers === "text") return <TextField key={key} {...shared} />;
    return answers === "instant" ? (
      <DateField key={key} {...shared} withTime />
    ) : (
      <ChoiceField key={key} {...shared} choices={choicesOf(answers, language)} />
    );
  }

  const questions = questionsFor(hygiene);
  return (
    <>
      <Section title={t.signs} gap="sm">
        <Text variant="small" muted>
          {Object.values(SIGNS)
            .map((sign) => sign[language])
            .join(" / ")}
        </Text>
        <Checkbox
          label={t.nothingAbnormal}
          checked={noSignSeen(hygiene)}
          onChange={(clear) => Object.keys(NO_SIGNS).map((key) => answer(key, clear ? "no" : ""))}
        />
        <Disclosure title={t.eachSign}>{questions.filter(([key]) => key in SIGNS).map(field)}</Disclosure>
      </Section>
      <Section title={t.handling} gap="lg">
        {usual.length > 0 && (
          <Button
            kind="outlined"
            label={t.asLastTime}
            onPress={() => usual.map(([key, value]) => hygiene[key] || answer(key, value))}
          />
        )}
        {questions.filter(([key]) => !(key in SIGNS)).map(field)}
      </Section>
    </>
  );
}
