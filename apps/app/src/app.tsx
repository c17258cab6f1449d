import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { Platform } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { FreshData } from "./api/fresh-data";
import { restoreSession, useSession } from "./api/session";
import { restoreLanguage, useLanguage } from "./i18n/language";
import { Navigator } from "./navigation/navigator";
import { dismissQuestion, QuestionHost } from "./ui/ask";
import { hideToast, ToastHost } from "./ui/toast";

export function App() {
  const [restored, setRestored] = useState(false);
  const language = useLanguage();
  const userId = useSession().user?.id;

  useEffect(() => void Promise.all([restoreLanguage(), restoreSession()]).finally(() => setRestored(true)), []);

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
      <FreshData>{restored && <Navigator />}</FreshData>
      <QuestionHost />
      <ToastHost />
    </SafeAreaProvider>
  );
}
