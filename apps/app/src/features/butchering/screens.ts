import { butcheringApi } from "@game-meat/contract/butchering";
import { screen } from "../../navigation/declare";

export const butcheringScreens = {
  Butchering: screen({
    path: "captures/:id/butchering",
    roles: butcheringApi.save.roles,
    title: { en: "Butchering", ja: "解体" },
    load: () => import("./butchering-screen"),
  }),
};
