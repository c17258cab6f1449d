import type { ReactNode } from "react";
import { View } from "react-native";
import type { Icon } from "./icon";
import { Stack } from "./layout";
import { Text } from "./text";
import { space, themedStyles, useColors } from "./theme";

interface StepProps {
  icon: Icon;
  title: string;
  reached?: boolean;
  first?: boolean;
  last?: boolean;
  children?: ReactNode;
}

/** One link of a chain that is drawn from top to bottom. */
export function Step({ icon: Glyph, title, reached = true, first, last, children }: StepProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.step, first && styles.first]}>
      <View style={styles.rail}>
        <View style={[styles.disc, reached && styles.reachedDisc]}>
          <Glyph aria-hidden size={18} color={reached ? colors.onForest : colors.muted} />
        </View>
        {!last && <View style={[styles.line, reached && styles.reachedLine]} />}
      </View>
      <Stack grow gap="none" style={styles.words}>
        <Text strong={reached} muted={!reached}>
          {title}
        </Text>
        {children}
      </Stack>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  step: { flexDirection: "row", gap: space.md },
  first: { paddingTop: space.md },
  rail: { alignItems: "center" },
  disc: {
    width: 34,
    height: 34,
    borderRadius: 17,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: colors.edge,
  },
  reachedDisc: { borderColor: colors.forest, backgroundColor: colors.forest },
  line: { flex: 1, minHeight: space.sm, width: 2, backgroundColor: colors.rule },
  reachedLine: { backgroundColor: colors.forest },
  words: { paddingTop: space.xs, paddingBottom: space.md },
}));
