import { View } from "react-native";
import { Row } from "./layout";
import { Text } from "./text";
import { space, TARGET, themedStyles } from "./theme";
import { Touchable } from "./touchable";

export interface Bar {
  key: string;
  label: string;
  value: number;
  /** The value in words. */
  figure: string;
  note?: string;
  selected?: boolean;
  onPress?(): void;
}

/** Bars lie on their side, so that names and figures stay readable on a phone. Each leads to its records. */
export function BarChart({ bars, scale = bars }: { bars: Bar[]; scale?: Bar[] }) {
  const styles = useStyles();
  const longest = Math.max(1, ...scale.map(({ value }) => value));
  return bars.map(({ key, label, value, figure, note, selected, onPress }) => (
    <Touchable key={key} onPress={onPress} aria-current={selected} style={[styles.row, selected && styles.selected]}>
      <Row wrap gap="sm" style={styles.words}>
        <Text strong style={styles.label}>
          {label}
        </Text>
        <Text strong figure>
          {figure}
        </Text>
      </Row>
      <View style={[styles.bar, { width: `${(Math.max(value, 0) * 100) / longest}%` }]} />
      {note ? (
        <Text variant="small" muted>
          {note}
        </Text>
      ) : null}
    </Touchable>
  ));
}

const useStyles = themedStyles((colors) => ({
  row: { gap: space.xs, minHeight: TARGET, padding: space.sm, borderBottomWidth: 1, borderColor: colors.rule },
  selected: { backgroundColor: colors.forestTint },
  words: { justifyContent: "space-between" },
  label: { flexShrink: 1 },
  bar: { height: 12, minWidth: 2, backgroundColor: colors.forest },
}));
