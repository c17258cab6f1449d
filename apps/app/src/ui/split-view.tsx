import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { ScreenFrame } from "./screen";
import { themedStyles, useWide } from "./theme";

interface SplitViewProps {
  list: ReactNode;
  /** The chosen record's own screen component, keyed by its id. Phones navigate to it instead. */
  detail: ReactNode;
  onCloseDetail(): void;
}

/** On a desktop, a list with the chosen record beside it. Keep the choice in the URL, with `setParams`. */
export function SplitView({ list, detail, onCloseDetail }: SplitViewProps) {
  const styles = useStyles();
  const wide = useWide();
  const frame = useMemo(() => ({ title: "", goBack: onCloseDetail, pane: true }), [onCloseDetail]);
  return (
    <View style={styles.split}>
      <View style={styles.list}>{list}</View>
      {wide && detail ? (
        <View style={styles.detail}>
          <ScreenFrame value={frame}>{detail}</ScreenFrame>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  split: { flex: 1, flexDirection: "row" },
  list: { flex: 5 },
  detail: { flex: 6, borderLeftWidth: 1, borderColor: colors.rule },
}));
