import { photosApi } from "@game-meat/contract/photos";
import { implement } from "../../http/handlers";

export const photoRoutes = implement(photosApi, {});
