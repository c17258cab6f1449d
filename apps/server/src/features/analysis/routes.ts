import { analysisApi } from "@game-meat/contract/analysis";
import { implement } from "../../http/handlers";

export const analysisRoutes = implement(analysisApi, {});
