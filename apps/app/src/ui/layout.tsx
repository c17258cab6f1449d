import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { Text } from "./text";
import { space, themedStyles } from "./theme";

interface SpacedProps extends ViewProps {
  gap?: keyof typeof space | "none";
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

const spacing = (gap: SpacedProps["gap"] = "md", grow?: boolean) => ({
  gap: gap === "none" ? 0 : space[gap],
  ...(grow && { flex: 1 }),
});

export const Stack = ({ gap, grow, style, ...props }: SpacedProps) => (
  <View {...props} style={[spacing(gap, grow), style]} />
);

export const Row = ({ gap, grow, wrap, style, ...props }: SpacedProps & { wrap?: boolean }) => (
  <View
    {...props}
    style={[
      { flexDirection: "row", alignItems: "center" },
      wrap && { flexWrap: "wrap", maxWidth: "100%" },
      spacing(gap, grow),
      style,
    ]}
  />
);

interface SectionProps {
  title: string;
  /** A count or a quiet button, at the heading's right. */
  aside?: ReactNode;
  /** Ruled rows need no gap; fields do. */
  gap?: SpacedProps["gap"];
  children?: ReactNode;
}

export function Section({ title, aside, gap = "none", children }: SectionProps) {
  const styles = useStyles();
  return (
    <Stack gap={gap}>
      <Row wrap gap="sm" style={styles.heading}>
        <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        {aside}
      </Row>
      {children}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  heading: { borderBottomWidth: 2, borderColor: colors.ink, paddingBottom: space.xs, justifyContent: "space-between" },
  title: { flexShrink: 1 },
}));
