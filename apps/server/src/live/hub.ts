import { LIVE_UNAUTHORIZED, type LiveEvent } from "@game-meat/contract/live";
import type { WebSocket } from "ws";
import type { Listener } from "../db/connection";
import { type Actor, ActorDatabase } from "../db/database";
import type { Pool } from "../db/sql";
import { refusalOf } from "../http/errors";

interface Subscriber {
  actor: Actor;
  socket: WebSocket;
}

/** What the database's triggers announce. */
type Announcement =
  | { endedSessionId: string }
  | { orgId: string; audience: string; private?: true; table: string; id: string; captureId: string | null };

const TRY_AGAIN_LATER = 1013;
const READY = JSON.stringify({ type: "ready" } satisfies LiveEvent);

/** Hands the database's announcements to the sockets that may hear them. */
export class LiveHub implements Listener {
  /** A subscriber is filed under each name that can reach it, so an event costs nothing for the sockets it skips. */
  private readonly groups = new Map<string, Set<Subscriber>>();

  constructor(private readonly pool: Pool) {}

  async add(subscriber: Subscriber) {
    const { userId, orgId, role, sessionId } = subscriber.actor;
    for (const name of ["all", userId, sessionId, `${role === "hunter" ? "hunters" : "staff"} ${orgId}`]) {
      const group = this.groups.get(name) ?? new Set();
      this.groups.set(name, group.add(subscriber));
      subscriber.socket.once("close", () => group.delete(subscriber) && group.size === 0 && this.groups.delete(name));
    }
    await this.admit(subscriber);
  }

  onMessage = (payload: string) => {
    const announcement: Announcement = JSON.parse(payload);
    if ("endedSessionId" in announcement) {
      for (const subscriber of this.members(announcement.endedSessionId)) void this.admit(subscriber);
      return;
    }
    const { orgId, audience, table, id, captureId } = announcement;
    const message = JSON.stringify({ type: "changed", table, id, captureId } satisfies LiveEvent);
    const staff = announcement.private ? [] : this.members(`staff ${orgId}`);
    const others = this.members(audience === "hunters" ? `hunters ${orgId}` : audience);
    for (const { socket } of [...staff, ...others]) socket.send(message);
  };

  onListening = () => {
    for (const subscriber of this.members("all")) void this.admit(subscriber);
  };

  private members = (name: string) => this.groups.get(name) ?? [];

  /** Says `ready` if the person may still act, and otherwise closes the socket with the reason. */
  private async admit({ actor, socket }: Subscriber) {
    try {
      await new ActorDatabase(this.pool, actor).verify();
      socket.send(READY);
    } catch (error) {
      const refusal = refusalOf(error);
      socket.close(refusal?.definition.status === 401 ? LIVE_UNAUTHORIZED : TRY_AGAIN_LATER, refusal?.code);
    }
  }
}
