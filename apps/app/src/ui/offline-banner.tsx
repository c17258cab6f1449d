import WifiOff from "lucide-react-native/icons/wifi-off";
import { useEffect } from "react";
import { online, serverAnswers, useOnline } from "../api/online";
import { useSession } from "../api/session";
import { commonText } from "../i18n/common-text";
import { useText } from "../i18n/language";
import { Notice } from "./notice";
import { toast } from "./toast";

export function OfflineBanner() {
  const t = useText(commonText);
  useEffect(() => {
    let before = online.get();
    return online.subscribe(() => {
      if (online.get() && !before) toast({ text: t.backOnline, tone: "good" });
      before = online.get();
    });
  }, [t]);
  const [connected, answered, { user }] = [useOnline(), serverAnswers.use(), useSession()];
  if (connected && (answered || !user)) return null;
  return <Notice tone="warning" icon={WifiOff} text={connected ? t.mayBeOld : t.offline} />;
}
