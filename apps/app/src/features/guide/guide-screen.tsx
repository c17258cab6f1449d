import { ROLE_NAMES, type Role } from "@game-meat/domain/roles";
import { useState } from "react";
import { Image } from "react-native";
import { useOnline } from "../../api/online";
import { useSession } from "../../api/session";
import { defineText, useLanguage, useText } from "../../i18n/language";
import { serverAddress } from "../../platform/server-address";
import { Chips, choicesOf } from "../../ui/chips";
import { Row, Section, Stack } from "../../ui/layout";
import { Screen } from "../../ui/screen";
import { Text } from "../../ui/text";
import { RADIUS, themedStyles } from "../../ui/theme";
import { forHunters } from "./for-hunters";
import { forOwners } from "./for-owners";
import { forStaff } from "./for-staff";
import type { Topic } from "./topic";

const text = defineText({
  en: { reader: "Guide for", picture: (title: string) => `Example screen: ${title}` },
  ja: { reader: "読む人", picture: (title: string) => `画面の例：${title}` },
});

const TOPICS: Record<Role, Topic[]> = { hunter: forHunters, staff: forStaff, admin: forOwners };

function TopicSection({ topic, desktop }: { topic: Topic; desktop: boolean }) {
  const [t, language, styles] = [useText(text), useLanguage(), useStyles()];
  const [title, ...steps] = topic[language];
  // The pictures come from the server, which keeps the app's own download small.
  const online = useOnline();
  return (
    <Section title={title} gap="md">
      {steps.map((step, at) => (
        <Row key={step} gap="sm" style={styles.step}>
          <Text strong>{at + 1}.</Text>
          <Stack grow>
            <Text selectable>{step}</Text>
          </Stack>
        </Row>
      ))}
      {topic.picture && online ? (
        <Image
          aria-label={t.picture(title)}
          source={{ uri: `${serverAddress()}/guide/${language}/${topic.picture}.webp` }}
          style={[styles.picture, desktop ? styles.ofDesktop : styles.ofPhone]}
        />
      ) : null}
    </Section>
  );
}

export default function GuideScreen() {
  const [t, language, role] = [useText(text), useLanguage(), useSession().user?.role];
  const [reader, setReader] = useState(role ?? "hunter");
  return (
    <Screen>
      {role !== "hunter" && (
        <Chips label={t.reader} choices={choicesOf(ROLE_NAMES, language)} value={reader} onChange={setReader} />
      )}
      {TOPICS[reader].map((topic) => (
        <TopicSection key={topic.en[0]} topic={topic} desktop={reader === "admin"} />
      ))}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  step: { alignItems: "flex-start" },
  picture: { alignSelf: "center", borderWidth: 2, borderColor: colors.edge, borderRadius: RADIUS },
  // Well under a phone's width, so that nobody takes the picture's buttons for real ones.
  ofPhone: { width: 234, aspectRatio: 390 / 700 },
  ofDesktop: { width: "100%", aspectRatio: 1280 / 800 },
}));
