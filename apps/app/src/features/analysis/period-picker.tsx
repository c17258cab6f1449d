import { fiscalPeriod, fiscalYearOf, isDay, japanDay, type Period, yearPeriod } from "@game-meat/domain/calendar";
import { useState } from "react";
import { defineText, useText } from "../../i18n/language";
import { Chips } from "../../ui/chips";
import { Row } from "../../ui/layout";
import { PeriodFilter } from "../../ui/period-filter";
import { YearStepper } from "../../ui/select";

const text = defineText({
  en: {
    period: "Period",
    fiscal: "Fiscal year",
    calendar: "Calendar year",
    custom: "Other dates",
    fiscalYear: (year: number) => `Apr ${year} – Mar ${year + 1}`,
    calendarYear: (year: number) => `${year}`,
  },
  ja: {
    period: "期間",
    fiscal: "年度",
    calendar: "暦年",
    custom: "日付を指定",
    fiscalYear: (year) => `${year}年度`,
    calendarYear: (year) => `${year}年`,
  },
});

const YEARS = { fiscal: fiscalPeriod, calendar: yearPeriod };

/** The period that a URL names, or else this fiscal year. */
export const periodIn = ({ from = "", to = "" }: Partial<Period>) =>
  isDay(from) && isDay(to) ? { from, to } : fiscalPeriod(fiscalYearOf(japanDay(Date.now())));

export function PeriodPicker({ period, onChange }: { period: Period; onChange(period: Period): void }) {
  const t = useText(text);
  const [free, setFree] = useState(false);
  const year = Number(period.from.slice(0, 4));
  const fits = (kind: keyof typeof YEARS) =>
    YEARS[kind](year).from === period.from && YEARS[kind](year).to === period.to;
  const kind = (!free && (["fiscal", "calendar"] as const).find(fits)) || "custom";
  return (
    <Row wrap gap="md" style={{ alignItems: "flex-end" }}>
      <Chips<typeof kind>
        label={t.period}
        choices={(["fiscal", "calendar", "custom"] as const).map((value) => ({ value, label: t[value] }))}
        value={kind}
        onChange={(chosen) => {
          setFree(chosen === "custom");
          if (chosen !== "custom") onChange(YEARS[chosen](year));
        }}
      />
      {kind === "custom" ? (
        <PeriodFilter
          {...period}
          onChange={({ from = period.from, to = period.to }) => isDay(from) && isDay(to) && onChange({ from, to })}
        />
      ) : (
        <YearStepper year={year} label={t[`${kind}Year`](year)} onChange={(next) => onChange(YEARS[kind](next))} />
      )}
    </Row>
  );
}
