import { qrPath } from "@game-meat/domain/qr";
import { useMemo } from "react";
import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

/** Black on white in both themes, with its quiet zone, because that is what scanners read. */
export function QrCode({ value, label, size }: { value: string; label: string; size: number }) {
  const { modules, path } = useMemo(() => qrPath(value), [value]);
  return (
    <View role="img" aria-label={label} style={{ width: size, height: size }}>
      <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${modules} ${modules}`}>
        <Rect width={modules} height={modules} fill="#FFFFFF" />
        <Path d={path} fill="#000000" />
      </Svg>
    </View>
  );
}
