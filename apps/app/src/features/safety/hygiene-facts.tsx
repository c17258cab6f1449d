import type { Hygiene } from "@game-meat/domain/hygiene";
import { useLanguage, useText } from "../../i18n/language";
import { Section } from "../../ui/layout";
import { FactRow } from "../../ui/rows";
import { hygieneRows, hygieneText } from "./hygiene-rows";

export function HygieneFacts({ hygiene }: { hygiene: Hygiene }) {
  const { title } = useText(hygieneText);
  const rows = hygieneRows(hygiene, useLanguage());
  return rows.length === 0 ? null : (
    <Section title={title}>
      {rows.map((row) => (
        <FactRow key={row.label} {...row} />
      ))}
    </Section>
  );
}
