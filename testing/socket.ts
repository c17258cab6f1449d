import { once } from "node:events";
import { LIVE_PATH } from "@game-meat/contract/live";
import { WebSocket } from "ws";
import { waitFor } from "./wait";

/** A person's live socket, once it is ready, with the events that it has heard. */
export async function listen(url, person) {
  const socket = new WebSocket(url.replace("http", "ws") + LIVE_PATH);
  const events = [];
  socket.on("message", (text) => events.push(JSON.parse(text)));
  const closed = once(socket, "close").then(([code, reason]) => ({ code, reason: String(reason) }));
  await once(socket, "open");
  socket.send(JSON.stringify({ token: person.session.accessToken }));

  const hears = (wanted) =>
    waitFor(() => {
      if (!events.some((event) => Object.entries(wanted).every(([key, value]) => event[key] === value)))
        throw new Error(`Never heard ${JSON.stringify(wanted)}`);
    }, 20_000);
  await Promise.race([hears({ type: "ready" }).catch(() => {}), closed]);
  return { events, hears, closed, close: () => socket.close() };
}
