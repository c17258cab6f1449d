import { STATUS_NAMES, type Status } from "@game-meat/domain/animals";
import { CONDITION_NAMES, type Condition } from "@game-meat/domain/safety";
import Ban from "lucide-react-native/icons/ban";
import CirclePause from "lucide-react-native/icons/circle-pause";
import ClipboardPen from "lucide-react-native/icons/clipboard-pen";
import PackageCheck from "lucide-react-native/icons/package-check";
import Scale from "lucide-react-native/icons/scale";
import Slice from "lucide-react-native/icons/slice";
import Truck from "lucide-react-native/icons/truck";
import { useLanguage } from "../i18n/language";
import { Badge } from "./badge";
import type { Icon } from "./icon";
import type { Tone } from "./theme";

export const STATUS_LOOKS: Record<Status, { tone: Tone; icon: Icon }> = {
  registered: { tone: "warning", icon: ClipboardPen },
  received: { tone: "info", icon: Truck },
  graded: { tone: "good", icon: Scale },
  butchered: { tone: "special", icon: Slice },
  processed: { tone: "neutral", icon: PackageCheck },
};

/** A refusal, hold or condemnation matters more than the stage, so it shows in its place. */
export function StatusBadge({ status, condition }: { status: Status; condition: Condition | null }) {
  const language = useLanguage();
  if (condition)
    return (
      <Badge
        label={CONDITION_NAMES[condition][language]}
        tone="danger"
        icon={condition === "held" ? CirclePause : Ban}
      />
    );
  return <Badge label={STATUS_NAMES[status][language]} {...STATUS_LOOKS[status]} />;
}
