import { importsApi } from "@game-meat/contract/imports";
import { implement } from "../../http/handlers";

export const importRoutes = implement(importsApi, {});
