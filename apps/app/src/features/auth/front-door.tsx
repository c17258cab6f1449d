import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView } from "react-native";
import { commonText } from "../../i18n/common-text";
import { useText } from "../../i18n/language";
import { LanguageChips } from "../../i18n/language-chips";
import { Row, Stack } from "../../ui/layout";
import { Mark } from "../../ui/mark";
import { Text } from "../../ui/text";
import { space, useColors } from "../../ui/theme";

/** The frame of every screen that comes before signing in. */
export function FrontDoor({ title, children }: { title: string; children: ReactNode }) {
  const { appName } = useText(commonText);
  const { forest, ink } = useColors();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, justifyContent: "center", padding: space.lg }}
      >
        <Stack gap="lg" style={{ width: "100%", maxWidth: 440, alignSelf: "center" }}>
          <Row style={{ paddingBottom: space.lg, borderBottomWidth: 2, borderColor: ink }}>
            <Mark size={56} />
            <Text variant="title" color={forest} style={{ flex: 1 }}>
              {appName}
            </Text>
          </Row>
          <Text variant="heading" role="heading" aria-level={1}>
            {title}
          </Text>
          {children}
          <Row style={{ justifyContent: "center", paddingTop: space.sm }}>
            <LanguageChips />
          </Row>
        </Stack>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
