import type { ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useSession } from "../api/session";
import { OfflineBanner } from "../ui/offline-banner";
import { useColors, useWide } from "../ui/theme";
import { Sidebar } from "./sidebar";
import { TabBar, tabsFor } from "./tab-bar";

/** What surrounds every screen. `trail` names the screens of the stack, the one in view last. */
export function Shell({ trail, children }: { trail: string[]; children: ReactNode }) {
  const { user } = useSession();
  const wide = useWide();
  const current = trail.at(-1) ?? "Home";
  // Deeper screens need the room for their own main action.
  const onTab = user && tabsFor(user.role).some(({ name }) => name === current);
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: useColors().paper }}>
      {/* It measures itself against its parent, which must therefore start at the top of the window. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, flexDirection: "row" }}>
        {user && wide && <Sidebar key={user.id} user={user} trail={trail} />}
        <View role="main" style={{ flex: 1 }}>
          <OfflineBanner />
          {children}
        </View>
      </KeyboardAvoidingView>
      {onTab && !wide && <TabBar key={user.id} role={user.role} current={current} />}
    </SafeAreaView>
  );
}
