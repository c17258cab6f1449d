import { traceApi } from "@game-meat/contract/trace";
import { implement } from "../../http/handlers";

export const traceRoutes = implement(traceApi, {});
