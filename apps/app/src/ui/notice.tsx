import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { Button, type ButtonProps } from "./button";
import type { Icon } from "./icon";
import { Row, Stack } from "./layout";
import { Text } from "./text";
import { RADIUS, space, useTone } from "./theme";

const ICONS = { info: Info, good: CircleCheck, warning: TriangleAlert, danger: TriangleAlert };

export interface NoticeProps {
  text: string;
  tone?: keyof typeof ICONS;
  icon?: Icon;
  action?: Pick<ButtonProps, "label" | "onPress" | "needsNetwork">;
  children?: ReactNode;
}

export function Notice({ text, tone = "info", icon: Glyph = ICONS[tone], action, children }: NoticeProps) {
  const { color, backgroundColor } = useTone(tone);
  return (
    <Row
      wrap
      gap="sm"
      role={tone === "danger" ? "alert" : "status"}
      style={{ backgroundColor, borderRadius: RADIUS, padding: space.md, justifyContent: "flex-end" }}
    >
      <Row gap="sm" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 220, alignItems: "flex-start" }}>
        <Stack style={{ paddingTop: 2 }}>
          <Glyph aria-hidden size={21} color={color} />
        </Stack>
        <Stack grow gap="sm">
          <Text>{text}</Text>
          {children}
        </Stack>
      </Row>
      {action && <Button kind="outlined" {...action} />}
    </Row>
  );
}
