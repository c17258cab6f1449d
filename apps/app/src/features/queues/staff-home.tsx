import { type Queue, queuesApi } from "@game-meat/contract/queues";
import { japanDay } from "@game-meat/domain/calendar";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import ScanLine from "lucide-react-native/icons/scan-line";
import Search from "lucide-react-native/icons/search";
import { useRead } from "../../api/reads";
import { useUser } from "../../api/session";
import { commonText } from "../../i18n/common-text";
import { defineText, useText } from "../../i18n/language";
import type { Params } from "../../navigation/screens";
import { goTo } from "../../navigation/use-navigate";
import { Button } from "../../ui/button";
import { Row, Section, Stack } from "../../ui/layout";
import { Screen } from "../../ui/screen";
import { Loaded } from "../../ui/states";
import { Text } from "../../ui/text";
import { space } from "../../ui/theme";
import { switchUser } from "../auth/device-users";
import { CaptureRow } from "../captures/capture-row";
import { FirstSteps } from "../organization/first-steps";
import { TaxProposalNotice } from "../prices/tax-proposal";
import { openNextStep } from "../receptions/next-step";

const text = defineText({
  en: {
    scan: "Scan",
    held: "On hold",
    walkIn: "Walk-in",
    search: "Search",
    switchUser: "Switch user",
    grading: "Awaiting grading",
    butchering: "Awaiting butchering",
    today: "Today's receptions",
    head: (count: number) => `${count}`,
  },
  ja: {
    scan: "スキャン",
    held: "保留中",
    walkIn: "持ち込み",
    search: "検索",
    switchUser: "担当者を交代",
    grading: "格付け待ち",
    butchering: "解体待ち",
    today: "本日の受入",
    head: (count) => `${count}頭`,
  },
});

interface QueueSectionProps {
  title: string;
  queue: Queue;
  /** The filters of the whole list. */
  all: Params<"Captures">;
  /** A row opens the work that the animal waits for, not its record. */
  toDo?: boolean;
}

function QueueSection({ title, queue: { count, items }, all, toDo }: QueueSectionProps) {
  const t = { ...useText(commonText), ...useText(text) };
  return (
    <Stack style={{ flexGrow: 1, flexShrink: 1, flexBasis: 400 }}>
      <Section title={title} aside={<Text variant="heading">{t.head(count)}</Text>}>
        {items.map((capture) => (
          <CaptureRow key={capture.id} capture={capture} onPress={toDo ? () => openNextStep(capture) : undefined} />
        ))}
        {count === 0 && (
          <Text muted style={{ paddingVertical: space.md }}>
            {t.none}
          </Text>
        )}
        {count > items.length && <Button kind="quiet" label={t.seeAll} onPress={() => goTo("Captures", all)} />}
      </Section>
    </Stack>
  );
}

export default function StaffHome() {
  const t = useText(text);
  const user = useUser();
  const { orgName, role } = user;
  const today = japanDay(Date.now());
  return (
    <Screen
      wide
      title={orgName}
      actions={
        <Row gap="none">
          <Button kind="quiet" iconOnly icon={Search} label={t.search} onPress={() => goTo("Search")} />
          <Button
            kind="quiet"
            iconOnly
            icon={ArrowLeftRight}
            label={t.switchUser}
            needsNetwork
            onPress={() => switchUser(user)}
          />
        </Row>
      }
      footer={
        <Row wrap gap="sm" style={{ alignItems: "stretch" }}>
          <Button kind="outlined" label={t.walkIn} onPress={() => goTo("WalkIn")} />
          <Button grow icon={ScanLine} label={t.scan} onPress={() => goTo("Scan")} />
        </Row>
      }
    >
      {role === "admin" && <FirstSteps />}
      <Loaded read={useRead(queuesApi.get, {})}>
        {({ awaitingGrading, awaitingButchering, receivedToday, onHold }) => (
          <Row wrap gap="xl" style={{ alignItems: "flex-start" }}>
            <QueueSection toDo title={t.grading} queue={awaitingGrading} all={{ status: "received" }} />
            <QueueSection toDo title={t.butchering} queue={awaitingButchering} all={{ status: "graded" }} />
            {onHold.count > 0 && <QueueSection title={t.held} queue={onHold} all={{ condition: "held" }} />}
            <QueueSection title={t.today} queue={receivedToday} all={{ receivedFrom: today, receivedTo: today }} />
          </Row>
        )}
      </Loaded>
      {role === "admin" && <TaxProposalNotice />}
    </Screen>
  );
}
