import { type ReactNode, useEffect, useMemo, useState } from "react";
import { AppState } from "react-native";
import { SWRConfig, type SWRConfiguration } from "swr";
import { followChanges } from "./live";
import { useOnline } from "./online";
import { refetchSoon } from "./refetch";
import { useSession } from "./session";

const POLL_MS = 5000;
/** A socket can die without saying so, as when a phone changes network. */
const POLL_BEHIND_SOCKET_MS = 60_000;

/** Keeps every read up to date: by the socket while it lives, and by polling when it does not. */
export function FreshData({ children }: { children: ReactNode }) {
  const userId = useSession().user?.id;
  const online = useOnline();
  const [live, setLive] = useState(false);

  useEffect(() => {
    if (!userId || !online) return;
    refetchSoon();
    return followChanges(setLive);
  }, [userId, online]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => state === "active" && refetchSoon());
    return () => subscription.remove();
  }, []);

  const options = useMemo<SWRConfiguration>(
    () => ({
      refreshInterval: live ? POLL_BEHIND_SOCKET_MS : POLL_MS,
      dedupingInterval: 0,
      revalidateOnFocus: false,
      revalidateOnReconnect: false,
      errorRetryInterval: 2000,
      shouldRetryOnError: (error) => "passing" in error && error.passing === true,
    }),
    [live],
  );
  return <SWRConfig value={options}>{children}</SWRConfig>;
}
