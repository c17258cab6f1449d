import { type Hygiene, SIGNS, sinceBleeding, unanswered, unfitFindings } from "@game-meat/domain/hygiene";
import type { Language } from "@game-meat/domain/wording";
import { counted } from "../../i18n/counted";
import { defineText, useLanguage, useText } from "../../i18n/language";
import { Section } from "../../ui/layout";
import { FactRow } from "../../ui/rows";
import { hygieneRows, hygieneText } from "./hygiene-rows";

const text = defineText({
  en: {
    unfit: (findings: string[]) => `Not fit for food: ${findings.join(", ")}`,
    elapsed: "Since bleeding",
    missing: "Not answered",
    count: (items: number) => counted(items, "item"),
  },
  ja: {
    unfit: (findings) => `食用にできない所見があります：${findings.join("、")}`,
    elapsed: "放血からの経過時間",
    missing: "未記入",
    count: (items) => `${items}項目`,
  },
});

/** Empty if nothing rules out use as food. */
export function unfitWarning({ hygiene }: { hygiene: Hygiene }, language: Language) {
  const findings = unfitFindings(hygiene, language);
  return findings.length > 0 ? text[language].unfit(findings) : "";
}

/** What reception needs of the hunter's record: what it says, and what it leaves out. */
export function HandOverCheck({ hygiene, until }: { hygiene: Hygiene; until: string }) {
  const t = { ...useText(hygieneText), ...useText(text) };
  const language = useLanguage();
  const missing = unanswered(hygiene);
  const names = new Set(missing.map(([key, question]) => (key in SIGNS ? t.signs : question[language])));
  return (
    <Section title={t.title}>
      <FactRow label={t.elapsed} value={sinceBleeding(hygiene, until, language)} />
      {missing.length > 0 && (
        <FactRow label={t.missing} value={t.count(missing.length)} note={[...names].join(" / ")} />
      )}
      {hygieneRows(hygiene, language).map((row) => (
        <FactRow key={row.label} {...row} />
      ))}
    </Section>
  );
}
