import { importsApi } from "@game-meat/contract/imports";
import { screen } from "../../navigation/declare";

export const importScreens = {
  ImportHunters: screen({
    path: "hunters/import",
    roles: importsApi.hunters.roles,
    title: { en: "Import hunters", ja: "捕獲者の取り込み" },
    load: () => import("./import-hunters-screen"),
  }),
};
