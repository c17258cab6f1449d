import { STAFF } from "@game-meat/domain/roles";
import { captureSummary } from "./capture-record";
import { route } from "./core/route";
import { count, type Infer, listOf, object } from "./core/shapes";

/** The first few animals, and how many there are in all. */
const queue = object({ count, items: listOf(captureSummary) });
export type Queue = Infer<typeof queue>;

export const queuesApi = {
  get: route({
    method: "GET",
    path: "/queues",
    roles: STAFF,
    summary: "Today's receptions, latest first, and the animals that wait for each stage, oldest first",
    reply: { receivedToday: queue, awaitingGrading: queue, awaitingButchering: queue, onHold: queue },
  }),
};
