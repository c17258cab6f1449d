import { useMemo } from "react";
import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { encode } from "uqr";

/** Black on white in both themes, with its quiet zone, because that is what scanners read. */
export function QrCode({ value, label, size }: { value: string; label: string; size: number }) {
  const { modules, path } = useMemo(() => {
    const { data } = encode(value, { ecc: "Q", border: 4 });
    const squares = data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : "")));
    return { modules: data.length, path: squares.join("") };
  }, [value]);
  return (
    <View role="img" aria-label={label} style={{ width: size, height: size }}>
      <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${modules} ${modules}`}>
        <Rect width={modules} height={modules} fill="#FFFFFF" />
        <Path d={path} fill="#000000" />
      </Svg>
    </View>
  );
}
