import type { Role } from "@game-meat/domain/roles";
import Menu from "lucide-react-native/icons/menu";
import { View } from "react-native";
import { useLanguage } from "../i18n/language";
import { Text } from "../ui/text";
import { themedStyles, useColors } from "../ui/theme";
import { Touchable } from "../ui/touchable";
import { menuFor } from "./menu";
import { MenuCount } from "./menu-count";
import { type ScreenName, screens } from "./screens";
import { openFromMenu } from "./use-navigate";

export function tabsFor(role: Role) {
  const menu = menuFor(role);
  const more = {
    name: "More" as ScreenName,
    icon: Menu,
    label: screens.More.title,
    behind: menu.filter(({ tab }) => !tab),
  };
  return [...menu.filter(({ tab }) => tab).map((item) => ({ ...item, behind: [item] })), more];
}

export function TabBar({ role, current }: { role: Role; current: string }) {
  const styles = useStyles();
  const colors = useColors();
  const language = useLanguage();
  return (
    <View role="navigation" style={styles.bar}>
      {tabsFor(role).map(({ name, icon: Glyph, label, behind }) => {
        const active = name === current;
        const color = active ? colors.forest : colors.muted;
        return (
          <Touchable
            key={name}
            role="link"
            aria-current={active && "page"}
            onPress={() => openFromMenu(name)}
            style={[styles.tab, active && styles.active]}
          >
            <Glyph aria-hidden size={24} color={color} />
            <Text strong={active} color={color} numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.label}>
              {label[language]}
            </Text>
            <View style={styles.count}>
              <MenuCount items={behind} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: "row", borderTopWidth: 1, borderColor: colors.rule, backgroundColor: colors.sheet },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: 60,
    minWidth: 60,
    borderTopWidth: 3,
    borderColor: "transparent",
  },
  active: { borderColor: colors.forest },
  label: { fontSize: 13, lineHeight: 18 },
  count: { position: "absolute", top: 0, left: "50%" },
}));
