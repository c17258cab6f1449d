import { queuesApi } from "@game-meat/contract/queues";
import { implement } from "../../http/handlers";

export const queueRoutes = implement(queuesApi, {});
