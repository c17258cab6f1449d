import ChartColumn from "lucide-react-native/icons/chart-column";
import FileText from "lucide-react-native/icons/file-text";
import History from "lucide-react-native/icons/history";
import PawPrint from "lucide-react-native/icons/paw-print";
import Pencil from "lucide-react-native/icons/pencil";
import Wallet from "lucide-react-native/icons/wallet";
import { useUser } from "../../api/session";
import { commonText } from "../../i18n/common-text";
import { defineText, useLanguage, useText } from "../../i18n/language";
import type { Params } from "../../navigation/screens";
import { goTo } from "../../navigation/use-navigate";
import { Button } from "../../ui/button";
import { Section, Stack } from "../../ui/layout";
import { FactRow, ListRow } from "../../ui/rows";
import { LoadedScreen, Screen } from "../../ui/screen";
import { AccessActions } from "./access-actions";
import { AccountBadge } from "./person-row";
import { usePerson } from "./person-select";
import { personRows, valuesOfPerson } from "./person-values";

const text = defineText({
  en: {
    records: "Records",
    captures: "Captures",
    history: "Transaction history",
    balance: "Payments and bank account",
  },
  ja: { records: "記録", captures: "捕獲一覧", history: "取引履歴", balance: "支払いと振込口座" },
});

export default function PersonScreen({ id }: Params<"Person">) {
  const t = { ...useText(commonText), ...useText(text) };
  const language = useLanguage();
  const isSelf = useUser().id === id;
  return (
    <LoadedScreen read={usePerson(id)}>
      {(person) => (
        <Screen
          title={person.displayName}
          actions={<Button kind="quiet" icon={Pencil} label={t.edit} onPress={() => goTo("EditPerson", { id })} />}
        >
          <Stack gap="none">
            <AccountBadge person={person} />
            {personRows(valuesOfPerson(person), language).map((row) =>
              row.value ? <FactRow key={row.label} {...row} /> : null,
            )}
          </Stack>
          <Section title={t.records}>
            {person.role === "hunter" && (
              <>
                <ListRow icon={PawPrint} title={t.captures} onPress={() => goTo("Captures", { hunterId: id })} />
                <ListRow icon={ChartColumn} title={t.history} onPress={() => goTo("History", { hunterId: id })} />
                <ListRow icon={FileText} title={t.documents} onPress={() => goTo("Documents", { hunterId: id })} />
                <ListRow icon={Wallet} title={t.balance} onPress={() => goTo("Balance", { hunterId: id })} />
              </>
            )}
            <ListRow icon={History} title={t.changeLog} onPress={() => goTo("ChangeLog", { recordId: id })} />
          </Section>
          {!isSelf && <AccessActions person={person} />}
        </Screen>
      )}
    </LoadedScreen>
  );
}
