import { View } from "react-native";
import { useText } from "../../i18n/language";
import { Text } from "../../ui/text";
import { RADIUS, space, useColors } from "../../ui/theme";
import { captureText } from "./text";

/** The number that hangs on the carcass, drawn like its tag. It is how staff find an animal in the cold room. */
export function TagNumber({ number }: { number: number | undefined }) {
  const t = useText(captureText);
  const { ink, sheet } = useColors();
  const tag = { minWidth: 40, padding: space.xs, borderWidth: 1.5, borderRadius: RADIUS, borderColor: ink };
  if (number === undefined)
    return (
      <Text aria-hidden muted center style={{ width: tag.minWidth }}>
        —
      </Text>
    );
  return (
    <View role="img" aria-label={t.tag(number)} style={[tag, { backgroundColor: sheet }]}>
      <Text variant="heading" figure center>
        {number}
      </Text>
    </View>
  );
}
