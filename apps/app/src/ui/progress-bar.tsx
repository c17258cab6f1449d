import { View } from "react-native";
import { useColors } from "./theme";

export function ProgressBar({ label, done, total }: { label: string; done: number; total: number }) {
  const { forest, rule } = useColors();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={{ height: 12, backgroundColor: rule }}
    >
      <View style={{ height: 12, width: `${(done * 100) / total}%`, backgroundColor: forest }} />
    </View>
  );
}
