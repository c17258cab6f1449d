import { STATUS_NAMES, type Status } from "@game-meat/domain/animals";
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

export const StatusBadge = ({ status }: { status: Status }) => (
  <Badge label={STATUS_NAMES[status][useLanguage()]} {...STATUS_LOOKS[status]} />
);
