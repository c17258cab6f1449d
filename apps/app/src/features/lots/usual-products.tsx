import { lotsApi } from "@game-meat/contract/lots";
import { useRead } from "../../api/reads";
import { defineText, useText } from "../../i18n/language";
import { Chips } from "../../ui/chips";

const text = defineText({ en: { label: "Recent products" }, ja: { label: "最近の商品" } });

const MOST_SHOWN = 5;

/** The latest lots' product names, to press instead of typing in gloves. */
export function UsualProducts(choice: { value: string | undefined; onChange(name: string): void }) {
  const t = useText(text);
  const lots = useRead(lotsApi.list, { query: { limit: 30 } }).data?.items ?? [];
  const names = [...new Set(lots.map(({ productName }) => productName))].slice(0, MOST_SHOWN);
  if (names.length === 0) return null;
  return <Chips label={t.label} choices={names.map((name) => ({ value: name, label: name }))} {...choice} />;
}
