import type { Capture } from "@game-meat/contract/capture-record";
import { STATUS_NAMES, STATUSES, type Status } from "@game-meat/domain/animals";
import { formatInstant } from "@game-meat/domain/calendar";
import { formatKg } from "@game-meat/domain/units";
import { defineText, useLanguage, useText } from "../../i18n/language";
import { Section } from "../../ui/layout";
import { STATUS_LOOKS } from "../../ui/status-badge";
import { Step } from "../../ui/step";
import { Text } from "../../ui/text";
import { captureText } from "./text";

const text = defineText({
  en: {
    title: "Progress",
    ahead: {
      registered: "Capture",
      received: "Reception",
      graded: "Grading",
      butchered: "Butchering",
      processed: "Processing",
    },
    rank: (name: string) => `Rank ${name}`,
    yield: (pct: string) => `Yield ${pct}%`,
  },
  ja: {
    title: "進み具合",
    ahead: { registered: "登録", received: "受入", graded: "格付け", butchered: "解体", processed: "加工" },
    rank: (name) => `ランク ${name}`,
    yield: (pct) => `歩留まり ${pct}%`,
  },
});

export function Timeline({ capture }: { capture: Capture }) {
  const t = { ...useText(captureText), ...useText(text) };
  const language = useLanguage();
  const { reception, purchase, butchering } = capture;
  const done = (at: string, by: string) => `${formatInstant(at, language)} · ${by}`;
  const lines: Record<Status, string[] | null> = {
    registered: [done(capture.capturedAt, capture.hunter.displayName)],
    received: reception && [
      done(reception.receivedAt, reception.receivedBy),
      [t.carcass(formatKg(reception.carcassGrams)), reception.tempNote].filter(Boolean).join(" · "),
    ],
    graded: purchase && [done(purchase.gradedAt, purchase.gradedBy), t.rank(purchase.rankName)],
    butchered: butchering && [done(butchering.doneAt, butchering.doneBy), t.yield(butchering.yieldPct.toFixed(1))],
    processed: capture.status === "processed" ? [] : null,
  };
  return (
    <Section title={t.title}>
      {STATUSES.map((status) => (
        <Step
          key={status}
          icon={STATUS_LOOKS[status].icon}
          title={lines[status] ? STATUS_NAMES[status][language] : t.ahead[status]}
          reached={lines[status] !== null}
          first={status === "registered"}
          last={status === "processed"}
        >
          {lines[status]?.map((line) => (
            <Text key={line} variant="small" muted>
              {line}
            </Text>
          ))}
        </Step>
      ))}
    </Section>
  );
}
