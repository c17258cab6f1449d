import { Stack } from "./layout";
import { Text } from "./text";
import { RADIUS, space, useColors } from "./theme";

/** The one figure that a screen is about, on a forest panel. */
export function Headline({ label, figure, note }: { label: string; figure: string; note?: string }) {
  const { forest, onForest } = useColors();
  return (
    <Stack gap="xs" style={{ backgroundColor: forest, borderRadius: RADIUS, padding: space.lg }}>
      <Text strong color={onForest}>
        {label}
      </Text>
      <Text variant="display" figure color={onForest}>
        {figure}
      </Text>
      {note ? (
        <Text variant="small" figure color={onForest}>
          {note}
        </Text>
      ) : null}
    </Stack>
  );
}
