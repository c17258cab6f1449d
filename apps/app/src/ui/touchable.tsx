import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { useColors } from "./theme";

interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
  /** Has a colour of its own, so it dims instead of taking the tint. */
  filled?: boolean;
}

/** Anything that can be pressed, showing that it is pressed or pointed at. */
export function Touchable({ style, filled, role = "button", ...props }: TouchableProps) {
  const { stoneTint } = useColors();
  return (
    <Pressable
      role={role}
      {...props}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        style,
        (pressed || hovered) && !filled && { backgroundColor: stoneTint },
        pressed && { opacity: 0.75 },
        props.disabled && { opacity: 0.45 },
      ]}
    />
  );
}
