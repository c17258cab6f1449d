import { butcheringApi } from "@game-meat/contract/butchering";
import { implement } from "../../http/handlers";

export const butcheringRoutes = implement(butcheringApi, {});
