import { SPECIES } from "@game-meat/domain/animals";
import { DOCUMENT_NAMES } from "@game-meat/domain/documents/content";
import { NOTICE_KINDS } from "@game-meat/domain/notices";
import { EVERYONE } from "@game-meat/domain/roles";
import { route } from "./core/route";
import {
  count,
  type Infer,
  id,
  instant,
  keyOf,
  listOf,
  nullable,
  object,
  oneOf,
  pageOf,
  pageQuery,
  yen,
} from "./core/shapes";

const notification = object({
  id,
  kind: oneOf(NOTICE_KINDS),
  captureId: nullable(id),
  capture: nullable({ code: "string", species: oneOf(SPECIES), speciesOther: "string | null", capturedAt: instant }),
  facts: {
    "totalYen?": yen,
    "previousTotalYen?": yen,
    "reason?": "string",
    "documentId?": id,
    "documentType?": keyOf(DOCUMENT_NAMES),
    "documentNumber?": "string",
  },
  read: "boolean",
  createdAt: instant,
});
export type Notification = Infer<typeof notification>;

export const notificationsApi = {
  list: route({
    method: "GET",
    path: "/notifications",
    roles: EVERYONE,
    summary: "List one's own notifications, newest first",
    query: pageQuery,
    reply: pageOf(notification),
  }),
  unread: route({
    method: "GET",
    path: "/notifications/unread",
    roles: EVERYONE,
    summary: "Count the unread ones",
    reply: { count },
  }),
  markRead: route({
    method: "POST",
    path: "/notifications/read",
    roles: EVERYONE,
    summary: "Mark the given notifications as read, or all of them",
    body: { "ids?": listOf(id, { max: 200 }) },
  }),
};
