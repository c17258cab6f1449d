import { shipmentsApi } from "@game-meat/contract/shipments";
import { implement } from "../../http/handlers";

export const shipmentRoutes = implement(shipmentsApi, {});
