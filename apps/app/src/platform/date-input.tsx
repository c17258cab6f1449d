import { formatDay, formatInstant, japanDay, japanInstant, japanTime } from "@game-meat/domain/calendar";
import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Platform, Pressable } from "react-native";
import { commonText } from "../i18n/common-text";
import { useLanguage, useText } from "../i18n/language";
import { Button } from "../ui/button";
import { Dialog } from "../ui/dialog";
import { useInputStyle } from "../ui/input-style";
import { Text } from "../ui/text";

export interface DateInputProps {
  label: string;
  /** A day, or an instant if `withTime`; empty for none. Always Japan time, whatever the device's zone. */
  value: string;
  onChange(value: string): void;
  withTime?: boolean;
  invalid?: boolean;
}

export function DateInput({ label, value, onChange, withTime, invalid }: DateInputProps) {
  const t = useText(commonText);
  const language = useLanguage();
  const style = useInputStyle(invalid);
  const [step, setStep] = useState<"date" | "time">();
  const close = () => setStep(undefined);

  const shown = value ? new Date(withTime ? value : japanInstant(value, "12:00")) : new Date();
  const pick = (picked: Date) =>
    onChange(withTime ? japanInstant(japanDay(+picked), japanTime(+picked)) : japanDay(+picked));
  const picker = { value: shown, timeZoneName: "Asia/Tokyo" };

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        style={[style, { justifyContent: "center" }]}
        onPress={() => setStep("date")}
      >
        <Text muted={!value}>{value ? (withTime ? formatInstant : formatDay)(value, language) : t.choose}</Text>
      </Pressable>
      {step && Platform.OS === "android" && (
        // Android has no combined picker: it asks for the day, then the time.
        <DateTimePicker
          {...picker}
          key={step}
          mode={step}
          is24Hour
          onDismiss={close}
          onValueChange={(_, picked) => {
            setStep(withTime && step === "date" ? "time" : undefined);
            pick(picked);
          }}
        />
      )}
      {step && Platform.OS === "ios" && (
        <Dialog
          title={label}
          onClose={close}
          actions={
            <Button
              label={t.done}
              onPress={() => {
                if (!value) pick(shown);
                close();
              }}
            />
          }
        >
          <DateTimePicker
            {...picker}
            mode={withTime ? "datetime" : "date"}
            display="spinner"
            locale={language}
            onValueChange={(_, picked) => pick(picked)}
          />
        </Dialog>
      )}
    </>
  );
}
