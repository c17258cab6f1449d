import { applicationsApi } from "@game-meat/contract/applications";
import { implement } from "../../http/handlers";

export const applicationRoutes = implement(applicationsApi, {});
