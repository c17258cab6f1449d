import Delete from "lucide-react-native/icons/delete";
import Grid from "lucide-react-native/icons/grid-3x3";
import KeyboardIcon from "lucide-react-native/icons/keyboard";
import { useDeferredValue, useEffect, useRef, useState } from "react";
import { type FieldValues, get, type Path } from "react-hook-form";
import { Keyboard } from "react-native";
import { defineText, useText } from "../i18n/language";
import { preference } from "../preferences";
import { Button } from "../ui/button";
import { Row, Stack } from "../ui/layout";
import { Text } from "../ui/text";
import { RADIUS, themedStyles, useColors } from "../ui/theme";
import { Touchable } from "../ui/touchable";
import type { RecordForm } from "./use-record-form";

const text = defineText({
  en: { large: "Large keys", usual: "Usual keyboard", erase: "Erase", next: "Next" },
  ja: { large: "大きなキー", usual: "通常のキーボード", erase: "1文字消す", next: "次へ" },
});

const largeKeys = preference("large weight keys", false);
const ROWS = [
  ["7", "8", "9", "erase"],
  ["4", "5", "6", "."],
  ["1", "2", "3", "0"],
];

/** Keys for wet gloves, in place of the system's keyboard. They type into the weight field that was last touched. */
export function useWeightKeys<Values extends FieldValues>(form: RecordForm<Values>, names: Path<Values>[]) {
  const t = useText(text);
  const styles = useStyles();
  const colors = useColors();
  const on = largeKeys.use();
  const focused = form.lastFocused.use();
  // While another kind of field is being typed in there is none, and the keys go away.
  const active = focused === undefined || !form.fields.has(focused) ? names[0] : names.find((name) => name === focused);
  // Like a selected field, a weight that was just moved to is replaced by the first key.
  const [typedSoFar, setTypedSoFar] = useState("");

  // The keys can come up over the very field that they type into. Focusing it brings it back into view.
  // That waits for a field that is drawn late, which would otherwise still call up the system's keyboard.
  const toggled = useRef(false);
  const fieldsDrawn = useDeferredValue(on) === on;
  useEffect(() => {
    if (!toggled.current || !fieldsDrawn) return;
    toggled.current = false;
    form.fields.get(active ?? "")?.();
  });

  function press(key: string) {
    if (!active) return;
    const typed = key === "erase" ? String(get(form.values, active, "")).slice(0, -1) : typedSoFar + key;
    setTypedSoFar(typed);
    form.setValue(active, typed as never);
    form.clearError(active);
  }

  function moveTo(name: string | undefined) {
    form.lastFocused.set(name);
    setTypedSoFar("");
  }

  const next = () => form.fields.get(names[(names.indexOf(active as Path<Values>) + 1) % names.length] ?? "")?.();

  return {
    toggle: (
      <Button
        kind="quiet"
        icon={on ? KeyboardIcon : Grid}
        iconOnly
        label={on ? t.usual : t.large}
        onPress={() => {
          // A phone changes its keyboard only when a field takes the focus anew.
          Keyboard.dismiss();
          moveTo(active);
          toggled.current = true;
          largeKeys.set(!on);
        }}
      />
    ),
    fieldProps: (name: Path<Values>) =>
      on && {
        inputMode: "none" as const,
        onFocus: () => moveTo(name),
        style: name === active && { borderWidth: 3, borderColor: colors.forest },
      },
    keys: on && active !== undefined && (
      <Row gap="xs" style={styles.pad}>
        <Stack gap="xs" style={styles.digits}>
          {ROWS.map((row) => (
            <Row key={row[0]} gap="xs">
              {row.map((key) => (
                <Touchable
                  key={key}
                  aria-label={key === "erase" ? t.erase : key}
                  onPress={() => press(key)}
                  style={styles.key}
                >
                  {key === "erase" ? (
                    <Delete aria-hidden size={28} color={colors.ink} />
                  ) : (
                    <Text variant="title">{key}</Text>
                  )}
                </Touchable>
              ))}
            </Row>
          ))}
        </Stack>
        {names.length > 1 && (
          <Touchable onPress={next} style={styles.key}>
            <Text strong>{t.next}</Text>
          </Touchable>
        )}
      </Row>
    ),
  };
}

const useStyles = themedStyles((colors) => ({
  pad: { alignItems: "stretch" },
  digits: { flex: 4 },
  key: {
    flex: 1,
    minHeight: 60,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: RADIUS,
    backgroundColor: colors.paper,
  },
}));
