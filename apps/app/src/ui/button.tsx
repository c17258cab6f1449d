import { useState } from "react";
import { ActivityIndicator } from "react-native";
import { useOnline } from "../api/online";
import type { Icon } from "./icon";
import { Text } from "./text";
import { RADIUS, space, TARGET, themedStyles, useColors } from "./theme";
import { Touchable } from "./touchable";

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows it and takes no second press. */
  onPress(): unknown;
  /** One filled button a screen; the rest are outlined or quiet. */
  kind?: "filled" | "outlined" | "quiet";
  destructive?: boolean;
  icon?: Icon;
  /** Shows the icon alone. The label is still read aloud. */
  iconOnly?: boolean;
  disabled?: boolean;
  /** Disabled while offline, as every save is. */
  needsNetwork?: boolean;
  busy?: boolean;
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  kind = "filled",
  destructive,
  icon: Glyph,
  iconOnly,
  disabled,
  needsNetwork,
  busy,
  grow,
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const online = useOnline();
  const [pending, setPending] = useState(false);
  const accent = destructive ? colors.seal : colors.forest;
  const ink = kind === "filled" ? colors.onForest : accent;
  const working = busy || pending;

  async function press() {
    const outcome = working ? undefined : onPress();
    if (!(outcome instanceof Promise)) return;
    setPending(true);
    await outcome.finally(() => setPending(false));
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={working}
      disabled={disabled || (needsNetwork && !online)}
      filled={kind === "filled"}
      onPress={press}
      style={[
        styles.button,
        styles[kind],
        { borderColor: accent },
        kind === "filled" && { backgroundColor: accent },
        grow && styles.grow,
      ]}
    >
      {working ? <ActivityIndicator aria-hidden color={ink} /> : Glyph && <Glyph aria-hidden size={22} color={ink} />}
      {!iconOnly && (
        <Text strong center variant={kind === "filled" ? "heading" : "body"} color={ink} style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(() => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: "100%",
    paddingVertical: space.xs,
    borderRadius: RADIUS,
  },
  filled: { minHeight: 56, paddingHorizontal: space.xl },
  outlined: { borderWidth: 1.5, paddingHorizontal: space.md },
  quiet: { paddingHorizontal: space.sm },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1 },
}));
