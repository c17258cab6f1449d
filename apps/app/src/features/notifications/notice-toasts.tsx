import { notificationsApi } from "@game-meat/contract/notifications";
import Bell from "lucide-react-native/icons/bell";
import { useEffect, useRef } from "react";
import { useRead } from "../../api/reads";
import { useText } from "../../i18n/language";
import { toast } from "../../ui/toast";
import { noticeText } from "./notice-text";

/** Shows a notification as it arrives, on whatever screen is open. */
export function NoticeToasts() {
  const t = useText(noticeText);
  const { data } = useRead(notificationsApi.list, { query: { limit: 1 } });
  const known = useRef<string | null>(undefined);

  useEffect(() => {
    if (!data) return;
    const [latest] = data.items;
    if (known.current !== undefined && latest && latest.id !== known.current && !latest.read)
      toast({ icon: Bell, text: t[latest.kind](latest.facts) });
    known.current = latest?.id ?? null;
  }, [data, t]);
  return null;
}
