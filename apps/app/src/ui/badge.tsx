import { View } from "react-native";
import type { Icon } from "./icon";
import { Row } from "./layout";
import { Text } from "./text";
import { RADIUS, space, type Tone, useColors, useTone } from "./theme";

/** A state, always as colour, icon and word together. */
export function Badge({ label, tone, icon: Glyph }: { label: string; tone: Tone; icon: Icon }) {
  const { color, backgroundColor } = useTone(tone);
  return (
    <Row gap="none">
      <Row
        gap="xs"
        style={{
          backgroundColor,
          borderRadius: RADIUS,
          paddingHorizontal: space.sm,
          paddingVertical: 2,
          flexShrink: 1,
        }}
      >
        <Glyph aria-hidden size={16} color={color} />
        <Text strong variant="small" color={color} style={{ flexShrink: 1 }}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

/** How many things wait, in the seal's colour. Nothing for none. */
export function CountBadge({ count }: { count: number | undefined }) {
  const { seal, sheet } = useColors();
  if (!count) return null;
  return (
    <View style={{ minWidth: 22, paddingHorizontal: 6, borderRadius: 11, backgroundColor: seal }}>
      <Text strong center variant="small" color={sheet}>
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}
