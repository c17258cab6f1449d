import { purchasesApi } from "@game-meat/contract/purchases";
import { screen } from "../../navigation/declare";

export const purchaseScreens = {
  Grading: screen({
    path: "captures/:id/grading",
    roles: purchasesApi.save.roles,
    title: { en: "Grading and weighing", ja: "格付け・計量" },
    load: () => import("./grading-screen"),
  }),
};
