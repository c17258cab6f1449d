// Any change refetches whatever is on screen. That is always right, and a screen holds only a handful of reads.
import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect } from "react";

const SETTLE_MS = 25;

const watchers = new Set<() => Promise<unknown> | undefined>();

export const refetchNow = () => Promise.allSettled([...watchers].map((refetch) => refetch()));

let state: "idle" | "waiting" | "fetching" | "outdated" = "idle";

/** One save announces several rows, and a busy plant many saves: they share one round of requests at a time. */
export function refetchSoon() {
  if (state === "fetching") state = "outdated";
  if (state !== "idle") return;
  state = "waiting";
  setTimeout(async () => {
    state = "fetching";
    await refetchNow();
    const again = (state as string) === "outdated";
    state = "idle";
    if (again) refetchSoon();
  }, SETTLE_MS);
}

/** A screen that is covered by another catches up when it is back in view. */
export function useRefetchOnChange(refetch: () => Promise<unknown>) {
  const screen = useContext(NavigationContext);
  useEffect(() => {
    let missed = false;
    const watcher = () => {
      missed = screen?.isFocused() === false;
      return missed ? undefined : refetch();
    };
    watchers.add(watcher);
    const stopListening = screen?.addListener("focus", () => void (missed && watcher()));
    return () => {
      watchers.delete(watcher);
      stopListening?.();
    };
  }, [screen, refetch]);
}
