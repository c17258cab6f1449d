import { safetyApi } from "@game-meat/contract/safety";
import { screen } from "../../navigation/declare";

export const safetyScreens = {
  Recall: screen({
    path: "recalls/:id",
    roles: safetyApi.recall.roles,
    title: { en: "Recall", ja: "回収" },
    load: () => import("./recall-screen"),
  }),
};
