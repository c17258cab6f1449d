import type { SignedInUser } from "@game-meat/contract/auth";
import { ROLE_NAMES } from "@game-meat/domain/roles";
import { ScrollView, View } from "react-native";
import { useLanguage } from "../i18n/language";
import { Text } from "../ui/text";
import { space, themedStyles, useColors } from "../ui/theme";
import { Touchable } from "../ui/touchable";
import { inSections, menuFor } from "./menu";
import { MenuCount } from "./menu-count";
import { openFromMenu } from "./use-navigate";

export function Sidebar({ user, trail }: { user: SignedInUser; trail: string[] }) {
  const styles = useStyles();
  const colors = useColors();
  const language = useLanguage();
  const menu = menuFor(user.role);
  const current = trail.filter((name) => menu.some((item) => item.name === name)).at(-1);
  return (
    <View role="navigation" style={styles.sidebar}>
      <View style={styles.identity}>
        <Text variant="heading" color={colors.forest}>
          {user.orgName}
        </Text>
        <Text variant="small" muted>{`${user.displayName} · ${ROLE_NAMES[user.role][language]}`}</Text>
      </View>
      <ScrollView contentContainerStyle={styles.sections}>
        {inSections(menu).map(({ key, title, items }) => (
          <View key={key}>
            {title && (
              <Text strong variant="small" muted style={styles.section}>
                {title[language]}
              </Text>
            )}
            {items.map((item) => {
              const active = item.name === current;
              const color = active ? colors.forest : colors.ink;
              return (
                <Touchable
                  key={item.name}
                  role="link"
                  aria-current={active && "page"}
                  filled={active}
                  onPress={() => openFromMenu(item.name)}
                  style={[styles.item, active && styles.active]}
                >
                  <item.icon aria-hidden size={20} color={color} />
                  <Text strong={active} color={color} style={styles.label}>
                    {item.label[language]}
                  </Text>
                  <MenuCount items={[item]} />
                </Touchable>
              );
            })}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  sidebar: { width: 248, borderRightWidth: 1, borderColor: colors.rule, backgroundColor: colors.sheet },
  identity: { marginHorizontal: space.lg, paddingVertical: space.lg, borderBottomWidth: 2, borderColor: colors.ink },
  sections: { gap: space.md, paddingVertical: space.sm },
  section: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  item: { flexDirection: "row", alignItems: "center", gap: space.md, minHeight: 44, paddingHorizontal: space.lg },
  active: { backgroundColor: colors.forestTint },
  label: { flex: 1 },
}));
