import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { type ReactNode, useState } from "react";
import { Stack } from "./layout";
import { Text } from "./text";
import { space, TARGET, useColors } from "./theme";
import { Touchable } from "./touchable";

interface DisclosureProps {
  title: string;
  startsOpen?: boolean;
  children: ReactNode;
}

/** Keeps what is seldom needed out of the way until it is asked for. */
export function Disclosure({ title, startsOpen = false, children }: DisclosureProps) {
  const { forest, rule } = useColors();
  const [open, setOpen] = useState(startsOpen);
  const Chevron = open ? ChevronUp : ChevronDown;
  return (
    <Stack gap="lg">
      <Touchable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={{
          flexDirection: "row",
          alignItems: "center",
          gap: space.sm,
          minHeight: TARGET,
          borderBottomWidth: 1,
          borderColor: rule,
        }}
      >
        <Text strong color={forest} style={{ flex: 1 }}>
          {title}
        </Text>
        <Chevron aria-hidden size={22} color={forest} />
      </Touchable>
      {open && children}
    </Stack>
  );
}
