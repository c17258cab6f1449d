import { changeLogApi } from "@game-meat/contract/change-log";
import { implement } from "../../http/handlers";

export const changeLogRoutes = implement(changeLogApi, {});
