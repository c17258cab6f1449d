import { paymentsApi } from "@game-meat/contract/payments";
import { formatYen } from "@game-meat/domain/units";
import { usePages } from "../../api/reads";
import { useText } from "../../i18n/language";
import { PagedList } from "../../ui/paged-list";
import { ListRow } from "../../ui/rows";
import { Screen } from "../../ui/screen";
import { useSearchBox } from "../../ui/search-box";
import { Empty } from "../../ui/states";
import { Text } from "../../ui/text";
import { personText } from "../users/text";
import { paymentText } from "./text";

function Due({ yen }: { yen: number }) {
  const t = useText(paymentText);
  if (yen === 0) return <Text muted>{t.settled}</Text>;
  return (
    <Text variant="small" muted figure>
      {yen < 0 ? t.ahead : t.due} <Text strong>{formatYen(Math.abs(yen))}</Text>
    </Text>
  );
}

/** Every hunter, with what they are owed. */
export function BalanceList({ open, onOpen }: { open?: string; onOpen(hunterId: string): void }) {
  const t = useText(personText);
  const [search, box] = useSearchBox(t.search);
  return (
    <Screen scroll={false}>
      {box}
      <PagedList
        pages={usePages(paymentsApi.balances, { query: { search } }, { keepPreviousData: true })}
        empty={<Empty title={t.nobody} />}
        renderItem={({ id, displayName, dueYen }) => (
          <ListRow
            title={displayName}
            trailing={<Due yen={dueYen} />}
            selected={id === open}
            onPress={() => onOpen(id)}
          />
        )}
      />
    </Screen>
  );
}
