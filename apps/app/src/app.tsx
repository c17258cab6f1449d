import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { Platform } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { FreshData } from "./api/fresh-data";
import { restoreSession, useSession } from "./api/session";
import { CrashBoundary } from "./features/monitoring/crash-boundary";
import { NoticeToasts } from "./features/notifications/notice-toasts";
import { commonText } from "./i18n/common-text";
import { currentLanguage, restoreLanguage, useLanguage } from "./i18n/language";
import { Navigator } from "./navigation/navigator";
import { installOffline } from "./platform/offline-install";
import { restoreServerAddress } from "./platform/server-address";
import { dismissQuestion, QuestionHost } from "./ui/ask";
import { hideToast, ToastHost, toast } from "./ui/toast";

function offerUpdate(update: () => void) {
  const t = commonText[currentLanguage()];
  toast({ text: t.updateReady, action: { label: t.update, onPress: update } });
}

export function App() {
  const [restored, setRestored] = useState(false);
  const language = useLanguage();
  const { user } = useSession();
  const userId = user?.id;

  useEffect(
    () =>
      void Promise.all([restoreLanguage(), restoreServerAddress().then(restoreSession)]).finally(() =>
        setRestored(true),
      ),
    [],
  );

  useEffect(() => installOffline(offerUpdate), []);

  // Screen readers choose their voice by it, and browsers the Japanese forms of characters.
  useEffect(() => {
    if (Platform.OS === "web") document.documentElement.lang = language;
  }, [language]);

  // One person's open question or retry must not be left for the next to press.
  useEffect(() => {
    if (!userId) return;
    return () => {
      dismissQuestion();
      hideToast();
    };
  }, [userId]);

  return (
    <SafeAreaProvider>
      <StatusBar style="auto" />
      <FreshData>
        <CrashBoundary>{restored && <Navigator />}</CrashBoundary>
        {user?.role === "hunter" && <NoticeToasts key={user.id} />}
      </FreshData>
      <QuestionHost />
      <ToastHost />
    </SafeAreaProvider>
  );
}
