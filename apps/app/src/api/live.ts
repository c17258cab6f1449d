import { LIVE_PATH, LIVE_UNAUTHORIZED, type LiveEvent, type LiveHello } from "@game-meat/contract/live";
import { serverAddress } from "../platform/server-address";
import { refetchSoon } from "./refetch";
import { tokenInsteadOf } from "./session";

const MAX_PAUSE_MS = 30_000;

/** Holds a socket open until the returned function is called, and says whether events are getting through. */
export function followChanges(onLive: (live: boolean) => void) {
  let socket: WebSocket | undefined;
  let pause: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let stopped = false;

  const reconnect = (refusedToken?: string) => {
    if (stopped) return;
    onLive(false);
    // The first retry is at once: it is how a lost account or contract reaches the screen.
    pause = setTimeout(
      connect,
      Math.min((2 ** failures++ - 1) * 1000, MAX_PAUSE_MS) * (0.5 + Math.random() / 2),
      refusedToken,
    );
  };

  async function connect(refusedToken?: string) {
    const token = await tokenInsteadOf(refusedToken).catch(() => undefined);
    if (stopped || !token) return reconnect(refusedToken);
    const opened = new WebSocket(serverAddress().replace(/^http/, "ws") + LIVE_PATH);
    opened.onopen = () => opened.send(JSON.stringify({ token } satisfies LiveHello));
    opened.onclose = ({ code }) => reconnect(code === LIVE_UNAUTHORIZED ? token : undefined);
    opened.onmessage = ({ data }) => {
      if ((JSON.parse(data) as LiveEvent).type === "ready") {
        failures = 0;
        onLive(true);
      }
      refetchSoon();
    };
    socket = opened;
  }

  void connect();
  return () => {
    stopped = true;
    clearTimeout(pause);
    socket?.close();
    onLive(false);
  };
}
