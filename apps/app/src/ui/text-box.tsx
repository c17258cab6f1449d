import type { Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { useLanguage } from "../i18n/language";
import { useInputStyle } from "./input-style";
import { Text } from "./text";
import { space, useColors } from "./theme";

export interface TextBoxProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
  invalid?: boolean;
  unit?: "kg" | "¥" | "%" | "°C";
  /** Large, tabular and right-aligned. */
  figure?: boolean;
}

export function TextBox({ label, invalid, unit, figure, style, ...input }: TextBoxProps) {
  const box = useInputStyle(invalid);
  const colors = useColors();
  const yen = useLanguage() === "ja" ? "円" : "yen";
  return (
    <View style={styles.frame}>
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        selectTextOnFocus={figure}
        {...input}
        style={[
          box,
          styles.input,
          input.multiline && styles.multiline,
          figure && styles.figure,
          unit && styles.beforeUnit,
          style,
        ]}
      />
      {unit && (
        <Text muted aria-hidden style={styles.unit}>
          {unit === "¥" ? yen : unit}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: "center" },
  input: { width: "100%" },
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: "top" },
  figure: { fontSize: 24, fontWeight: "600", fontVariant: ["tabular-nums"], textAlign: "right" },
  beforeUnit: { paddingRight: 48 },
  unit: { position: "absolute", right: space.md, pointerEvents: "none" },
});
