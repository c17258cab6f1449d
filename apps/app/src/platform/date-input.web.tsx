import {
  formatDay,
  formatInstant,
  isDay,
  isInstant,
  japanDay,
  japanInstant,
  japanTime,
} from "@game-meat/domain/calendar";
import Calendar from "lucide-react-native/icons/calendar";
import { type CSSProperties, type MouseEvent, useState } from "react";
import { View } from "react-native";
import { commonText } from "../i18n/common-text";
import { useLanguage, useText } from "../i18n/language";
import { useInputStyle } from "../ui/input-style";
import { Row } from "../ui/layout";
import { Text } from "../ui/text";
import { useColors } from "../ui/theme";
import type { DateInputProps } from "./date-input";

const COVER = {
  position: "absolute",
  inset: 0,
  width: "100%",
  height: "100%",
  boxSizing: "border-box",
  borderStyle: "solid",
  fontFamily: "inherit",
  cursor: "pointer",
};

/**
 * A browser writes dates in its own locale's order, where 01/06 can be either month. So its input lies unseen over the
 * date in the app's words, and shows only while the keyboard is on it.
 */
export function DateInput({ label, value, onChange, withTime, invalid }: DateInputProps) {
  const t = useText(commonText);
  const language = useLanguage();
  const box = useInputStyle(invalid);
  const [typing, setTyping] = useState(false);
  const inWords = isInstant(value) ? formatInstant(value, language) : isDay(value) && formatDay(value, language);

  function openPicker({ currentTarget }: MouseEvent<HTMLInputElement>) {
    if (!typing) currentTarget.showPicker?.();
  }

  return (
    <View>
      <Row aria-hidden gap="sm" style={box}>
        <Text muted={!inWords} style={{ flex: 1 }}>
          {inWords || t.choose}
        </Text>
        <Calendar size={20} color={useColors().forest} />
      </Row>
      <input
        type={withTime ? "datetime-local" : "date"}
        aria-label={label}
        aria-invalid={invalid}
        // Without a maximum, browsers take six digits for the year.
        max={withTime ? "2999-12-31T23:59" : "2999-12-31"}
        value={isInstant(value) ? `${japanDay(value)}T${japanTime(value)}` : value.slice(0, 16)}
        onChange={({ target: { value: typed } }) =>
          onChange(withTime && typed ? japanInstant(typed.slice(0, 10), typed.slice(11, 16)) : typed)
        }
        onClick={openPicker}
        // Tab is pressed on the field before, and let go on this one.
        onKeyUp={() => setTyping(true)}
        onBlur={() => setTyping(false)}
        style={{ ...box, ...COVER, opacity: Number(typing) } as CSSProperties}
      />
    </View>
  );
}
