import { exportsApi } from "@game-meat/contract/exports";
import { implement } from "../../http/handlers";

export const exportRoutes = implement(exportsApi, {});
