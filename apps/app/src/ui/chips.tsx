import type { Language, Wording } from "@game-meat/domain/wording";
import Check from "lucide-react-native/icons/check";
import { Row } from "./layout";
import { Text } from "./text";
import { RADIUS, space, TARGET, themedStyles, useColors } from "./theme";
import { Touchable } from "./touchable";

export interface Choice<Value> {
  value: Value;
  label: string;
}

/** The choices of a table of names, such as the domain's `SPECIES_NAMES`. */
export const choicesOf = <Value extends string>(names: Record<Value, Wording>, language: Language): Choice<Value>[] =>
  Object.entries<Wording>(names).map(([value, name]) => ({ value: value as Value, label: name[language] }));

interface ChipsProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function Chips<Value>({ label, choices, value, onChange }: ChipsProps<Value>) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Row wrap gap="sm" role="radiogroup" aria-label={label}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Touchable
            key={String(choice.value)}
            role="radio"
            aria-checked={chosen}
            filled={chosen}
            onPress={() => onChange(choice.value)}
            style={[styles.chip, chosen && styles.chosen]}
          >
            {chosen && <Check aria-hidden size={18} strokeWidth={3} color={colors.forest} />}
            <Text strong={chosen} color={chosen ? colors.forest : undefined} style={styles.label}>
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    minHeight: TARGET,
    minWidth: 64,
    maxWidth: "100%",
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: RADIUS,
    backgroundColor: colors.sheet,
  },
  // The tick takes the place of padding, so that choosing moves the neighbours as little as it can.
  chosen: {
    borderWidth: 2,
    borderColor: colors.forest,
    backgroundColor: colors.forestTint,
    paddingLeft: space.sm,
    paddingRight: 10,
  },
  label: { flexShrink: 1 },
}));
