import type { CaptureSummary } from "@game-meat/contract/capture-record";
import { speciesName } from "@game-meat/domain/animals";
import { formatInstant } from "@game-meat/domain/calendar";
import { formatYen } from "@game-meat/domain/units";
import type { ReactNode } from "react";
import { useUser } from "../../api/session";
import { useLanguage } from "../../i18n/language";
import { goTo } from "../../navigation/use-navigate";
import { ListRow } from "../../ui/rows";
import { StatusBadge } from "../../ui/status-badge";
import { Text } from "../../ui/text";
import { TagNumber } from "./tag-number";

interface CaptureRowProps {
  capture: CaptureSummary;
  /** Opens the capture by default. */
  onPress?(): void;
  leading?: ReactNode;
  selected?: boolean;
}

/** A hunter knows an animal by its place, and staff by its tag and hunter. */
export function CaptureRow({ capture, onPress = () => goTo("Capture", { id: capture.id }), ...row }: CaptureRowProps) {
  const language = useLanguage();
  const isHunter = useUser().role === "hunter";
  const known = isHunter ? capture.placeName : capture.hunter.displayName;
  return (
    <ListRow
      leading={!isHunter && <TagNumber number={capture.reception?.tagNumber} />}
      tight={!isHunter}
      {...row}
      title={[speciesName(capture, language), known].filter(Boolean).join(" · ")}
      subtitle={formatInstant(capture.capturedAt, language)}
      onPress={onPress}
      trailing={
        <>
          <StatusBadge status={capture.status} condition={capture.condition} />
          {capture.purchase && (
            <Text strong figure>
              {formatYen(capture.purchase.totalYen)}
            </Text>
          )}
        </>
      }
    />
  );
}
