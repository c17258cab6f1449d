import { memo } from "react";
import { Text as NativeText, StyleSheet, type TextProps } from "react-native";
import { useColors } from "./theme";

const variants = StyleSheet.create({
  /** The one figure that a screen is about. */
  display: { fontSize: 36, lineHeight: 44, fontWeight: "700" },
  title: { fontSize: 24, lineHeight: 32, fontWeight: "700" },
  heading: { fontSize: 19, lineHeight: 27, fontWeight: "700" },
  body: { fontSize: 17, lineHeight: 25 },
  small: { fontSize: 15, lineHeight: 21 },
});

const marks = StyleSheet.create({
  strong: { fontWeight: "700" },
  figure: { fontVariant: ["tabular-nums"], textAlign: "right" },
  center: { textAlign: "center" },
});

export interface AppTextProps extends TextProps {
  variant?: keyof typeof variants;
  strong?: boolean;
  muted?: boolean;
  /** Tabular and right-aligned. */
  figure?: boolean;
  center?: boolean;
  color?: string;
}

/** Memoized, because a form draws itself again at every key and most of it is text. */
export const Text = memo(function Text({
  variant = "body",
  strong,
  muted,
  figure,
  center,
  color,
  style,
  ...props
}: AppTextProps) {
  const colors = useColors();
  const ink = { color: color ?? (muted ? colors.muted : colors.ink) };
  return (
    <NativeText
      {...props}
      style={[variants[variant], ink, strong && marks.strong, figure && marks.figure, center && marks.center, style]}
    />
  );
});
