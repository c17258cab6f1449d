import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Component, type ReactNode } from "react";
import { commonText } from "../../i18n/common-text";
import { defineText, useText } from "../../i18n/language";
import { goHome, navigator } from "../../navigation/use-navigate";
import { startAfresh } from "../../platform/uncaught";
import { Button } from "../../ui/button";
import { Empty } from "../../ui/states";
import { reportError } from "./report";

const text = defineText({
  en: { title: "This screen could not be shown", hint: "What you saved and your drafts are safe.", home: "Go home" },
  ja: { title: "画面を表示できませんでした", hint: "保存済みの記録と下書きは残っています。", home: "ホームへ" },
});

function WayBack({ onRetry }: { onRetry(): void }) {
  const t = { ...useText(commonText), ...useText(text) };
  return (
    <Empty icon={TriangleAlert} title={t.title} hint={t.hint}>
      <Button label={t.retry} onPress={() => startAfresh(onRetry)} />
      {navigator.isReady() && <Button kind="outlined" label={t.home} onPress={goHome} />}
    </Empty>
  );
}

export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override componentDidCatch(error: Error) {
    void reportError(error, true);
  }

  override render() {
    return this.state.crashed ? <WayBack onRetry={() => this.setState({ crashed: false })} /> : this.props.children;
  }
}
