import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { commonText } from "../i18n/common-text";
import { useText } from "../i18n/language";
import { Row, Stack } from "./layout";
import { Text } from "./text";
import { useColors } from "./theme";

interface LabelledProps {
  label?: string;
  hint?: string;
  optional?: boolean;
  error?: string;
  children: ReactNode;
}

/** An input with its label above it, and its hint or error right below. */
export function Labelled({ label, hint, optional, error, children }: LabelledProps) {
  const t = useText(commonText);
  const { seal } = useColors();
  return (
    <Stack gap="xs">
      {label ? (
        <Row gap="sm" wrap>
          <Text strong style={{ flexShrink: 1 }}>
            {label}
          </Text>
          {optional && (
            <Text variant="small" muted>
              {t.optional}
            </Text>
          )}
        </Row>
      ) : null}
      {children}
      {error ? (
        <Row gap="xs" role="alert">
          <TriangleAlert aria-hidden size={18} color={seal} />
          <Text strong variant="small" color={seal} style={{ flex: 1 }}>
            {error}
          </Text>
        </Row>
      ) : null}
      {hint && !error ? (
        <Text variant="small" muted>
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
