import { analysisApi } from "@game-meat/contract/analysis";
import { implement } from "../../http/handlers";
import { analysisJson } from "./queries";

export const analysisRoutes = implement(analysisApi, { get: ({ query, db }) => db.readPeriod(analysisJson(query)) });
