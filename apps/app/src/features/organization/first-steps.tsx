import { organizationApi } from "@game-meat/contract/organization";
import { pricesApi } from "@game-meat/contract/prices";
import { usersApi } from "@game-meat/contract/users";
import { together, useRead } from "../../api/reads";
import { defineText, useText } from "../../i18n/language";
import { goTo } from "../../navigation/use-navigate";
import { Button } from "../../ui/button";
import { CheckMark } from "../../ui/checkbox";
import { Section } from "../../ui/layout";
import { ListRow } from "../../ui/rows";

const text = defineText({
  en: {
    title: "First steps",
    prices: ["Enter your prices", "Animals cannot be graded without them."],
    hunter: ["Invite your hunters", "Add them one by one, or import your list."],
    details: ["Add your address", "Labels need it. Invoices need your registration number too."],
    guide: "Read the guide",
  },
  ja: {
    title: "はじめの設定",
    prices: ["単価を入力する", "単価がないと格付けできません。"],
    hunter: ["捕獲者を招待する", "1人ずつ追加するか、名簿を取り込みます。"],
    details: ["所在地を入力する", "ラベルに印字されます。仕入明細書には登録番号も必要です。"],
    guide: "使い方を見る",
  },
});

/** Shown to an administrator until the processor is ready for its first animal. */
export function FirstSteps() {
  const t = useText(text);
  const { data } = together(
    useRead(pricesApi.versions, { query: { limit: 1 } }),
    useRead(usersApi.list, { query: { group: "hunters", limit: 1 } }),
    useRead(organizationApi.get, {}),
  );
  if (!data) return null;
  const [versions, hunters, organization] = data;
  const steps = [
    { words: t.prices, done: versions.items.length > 0, open: () => goTo("EditPrices") },
    { words: t.hunter, done: hunters.items.length > 0, open: () => goTo("Hunters") },
    { words: t.details, done: organization.address !== "", open: () => goTo("Organization", { missing: "address" }) },
  ];
  if (steps.every(({ done }) => done)) return null;
  return (
    <Section title={t.title} aside={<Button kind="quiet" label={t.guide} onPress={() => goTo("Guide")} />}>
      {steps.map(({ words: [title = "", why], done, open }) => (
        <ListRow
          key={title}
          leading={<CheckMark checked={done} />}
          title={title}
          subtitle={done ? undefined : why}
          onPress={done ? undefined : open}
        />
      ))}
    </Section>
  );
}
