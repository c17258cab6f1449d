import { priceImportsApi } from "@game-meat/contract/price-imports";
import { implement } from "../../http/handlers";

export const priceImportRoutes = implement(priceImportsApi, {});
