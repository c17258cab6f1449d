import type { DocumentSummary } from "@game-meat/contract/documents";
import { formatDay } from "@game-meat/domain/calendar";
import { documentName, type RateTotal } from "@game-meat/domain/documents/content";
import { formatYen } from "@game-meat/domain/units";
import type { Language } from "@game-meat/domain/wording";
import Archive from "lucide-react-native/icons/archive";
import Clock from "lucide-react-native/icons/clock";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useUser } from "../../api/session";
import { useLanguage, useText } from "../../i18n/language";
import { goTo } from "../../navigation/use-navigate";
import { Badge } from "../../ui/badge";
import { ListRow } from "../../ui/rows";
import { Text } from "../../ui/text";
import { documentText } from "./text";

/** The year is said once if it can be: first in Japanese, last in English. */
export function daysOf({ firstDay, lastDay }: Pick<DocumentSummary, "firstDay" | "lastDay">, language: Language) {
  const [first, last] = [formatDay(firstDay, language), formatDay(lastDay, language)];
  const year = firstDay.slice(0, 4);
  if (first === last) return first;
  if (!lastDay.startsWith(year)) return `${first} – ${last}`;
  return language === "ja"
    ? `${first}〜${last.replace(`${year}年`, "")}`
    : `${first.replace(` ${year}`, "")} – ${last}`;
}

export const taxRows = (taxes: RateTotal[], language: Language) =>
  taxes.flatMap(({ ratePercent, subtotalYen, taxYen }) => [
    { label: documentText[language].atRate(ratePercent), value: formatYen(subtotalYen) },
    { label: documentText[language].taxAt(ratePercent), value: formatYen(taxYen) },
  ]);

export function DocumentBadge({
  document: { state, outdated, confirmBy, confirmation },
}: {
  document: DocumentSummary;
}) {
  const t = useText(documentText);
  if (state !== "live") return <Badge tone="neutral" icon={Archive} label={t[state]} />;
  if (outdated) return <Badge tone="danger" icon={TriangleAlert} label={t.outdated} />;
  return confirmBy && !confirmation ? <Badge tone="warning" icon={Clock} label={t.unconfirmed} /> : null;
}

export function DocumentRow({
  document,
  selected,
  onPress = () => goTo("Document", { id: document.id }),
}: {
  document: DocumentSummary;
  selected?: boolean;
  onPress?(): void;
}) {
  const language = useLanguage();
  const name = documentName(document)[language];
  return (
    <ListRow
      title={useUser().role === "hunter" ? name : `${name} · ${document.hunter.displayName}`}
      subtitle={`${daysOf(document, language)}\n${document.number}`}
      selected={selected}
      onPress={onPress}
      trailing={
        <>
          <DocumentBadge document={document} />
          <Text strong figure>
            {formatYen(document.totalYen)}
          </Text>
        </>
      }
    />
  );
}
