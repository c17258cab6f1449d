import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { Icon } from "./icon";
import { Row, Stack } from "./layout";
import { Text } from "./text";
import { space, themedStyles, useColors } from "./theme";
import { Touchable } from "./touchable";

interface FactRowProps {
  label: string;
  value: ReactNode;
  /** A smaller line under the label, such as how an amount came about. */
  note?: string;
  /** Under a heavy rule, in bold. */
  total?: boolean;
}

/** A line of the ledger: what it is on the left, its value on the right. */
export function FactRow({ label, value, note, total }: FactRowProps) {
  const styles = useStyles();
  return (
    <View style={[styles.fact, total && styles.total]}>
      <Row wrap gap="none" style={styles.spread}>
        <Text muted={!total} strong={total} style={styles.label}>
          {label}
        </Text>
        <View style={styles.value}>
          {typeof value === "string" ? (
            <Text figure selectable variant={total ? "title" : "body"}>
              {value || "—"}
            </Text>
          ) : (
            value
          )}
        </View>
      </Row>
      {note ? (
        <Text variant="small" muted>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: Icon;
  /** Before the title, such as a check mark. */
  leading?: ReactNode;
  /** A figure or a badge. */
  trailing?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  selected?: boolean;
  /** Leaves out the chevron, where a phone needs its room for the words. */
  tight?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon: Glyph,
  leading,
  trailing,
  children,
  selected,
  tight,
  onPress,
}: ListRowProps) {
  const styles = useStyles();
  const colors = useColors();
  const content = (
    <>
      {Glyph && <Glyph aria-hidden size={24} color={colors.forest} />}
      {leading}
      <Row grow wrap gap="sm">
        <Stack gap="none" style={styles.words}>
          <Text strong>{title}</Text>
          {subtitle ? (
            <Text variant="small" muted>
              {subtitle}
            </Text>
          ) : null}
          {children}
        </Stack>
        <View style={styles.trailing}>
          {typeof trailing === "string" ? (
            <Text strong figure>
              {trailing}
            </Text>
          ) : (
            trailing
          )}
        </View>
      </Row>
      {onPress && !tight && <ChevronRight aria-hidden size={20} color={colors.muted} />}
    </>
  );
  const style = [styles.row, selected && styles.selected];
  return onPress ? (
    <Touchable onPress={onPress} aria-current={selected} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const useStyles = themedStyles((colors) => ({
  fact: { paddingVertical: 10, borderBottomWidth: 1, borderColor: colors.rule },
  total: { marginTop: -1, borderTopWidth: 2, borderBottomWidth: 0, borderColor: colors.ink },
  spread: { columnGap: space.lg },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, alignItems: "flex-end" },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: 60,
    paddingVertical: 10,
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  selected: { backgroundColor: colors.forestTint },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  trailing: { alignItems: "flex-end", gap: space.xs, maxWidth: "100%" },
}));
