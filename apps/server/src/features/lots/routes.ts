import { lotsApi } from "@game-meat/contract/lots";
import { implement } from "../../http/handlers";

export const lotRoutes = implement(lotsApi, {});
