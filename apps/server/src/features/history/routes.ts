import { historyApi } from "@game-meat/contract/history";
import { implement } from "../../http/handlers";

export const historyRoutes = implement(historyApi, {});
