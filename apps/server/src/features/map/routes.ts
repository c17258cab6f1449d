import { mapApi } from "@game-meat/contract/map";
import { implement } from "../../http/handlers";

export const mapRoutes = implement(mapApi, {});
