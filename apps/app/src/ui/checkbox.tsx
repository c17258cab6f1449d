import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import { Text } from "./text";
import { space, TARGET, useColors } from "./theme";
import { Touchable } from "./touchable";

export function CheckMark({ checked }: { checked: boolean }) {
  const colors = useColors();
  const Mark = checked ? SquareCheck : Square;
  return <Mark aria-hidden size={28} color={checked ? colors.forest : colors.edge} />;
}

export function Checkbox({
  label,
  checked,
  onChange,
}: {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
}) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={{ flexDirection: "row", alignItems: "center", gap: space.sm, minHeight: TARGET }}
    >
      <CheckMark checked={checked} />
      <Text style={{ flex: 1 }}>{label}</Text>
    </Touchable>
  );
}
