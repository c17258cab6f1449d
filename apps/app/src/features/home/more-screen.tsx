import { useUser } from "../../api/session";
import { useLanguage } from "../../i18n/language";
import { inSections, menuFor } from "../../navigation/menu";
import { MenuCount } from "../../navigation/menu-count";
import { useNavigate } from "../../navigation/use-navigate";
import { Section, Stack } from "../../ui/layout";
import { ListRow } from "../../ui/rows";
import { Screen } from "../../ui/screen";

export default function MoreScreen() {
  const language = useLanguage();
  const { go } = useNavigate();
  const sections = inSections(menuFor(useUser().role).filter(({ tab }) => !tab));
  return (
    <Screen>
      {sections.map(({ key, title, items }) => {
        const rows = items.map((item) => (
          <ListRow
            key={item.name}
            icon={item.icon}
            title={item.label[language]}
            trailing={<MenuCount items={[item]} />}
            onPress={() => go(item.name)}
          />
        ));
        return title ? (
          <Section key={key} title={title[language]}>
            {rows}
          </Section>
        ) : (
          <Stack key={key} gap="none">
            {rows}
          </Stack>
        );
      })}
    </Screen>
  );
}
