import { documentsApi } from "@game-meat/contract/documents";
import { implement } from "../../http/handlers";

export const documentRoutes = implement(documentsApi, {});
