import Svg, { Path, Rect } from "react-native-svg";
import { MARK } from "./mark-shape";

export const Mark = ({ size }: { size: number }) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100" fill="none" strokeLinecap="round">
    <Rect width={100} height={100} rx={10} fill={MARK.ground} />
    <Path d={MARK.antlers} stroke={MARK.antlerColor} strokeWidth={5.5} />
    <Path d={MARK.rule} stroke={MARK.ruleColor} strokeWidth={4} />
  </Svg>
);
