import { screen } from "../../navigation/declare";

export const applicationScreens = {
  Apply: screen({
    path: "apply",
    roles: "public",
    title: { en: "Apply", ja: "利用の申し込み" },
    load: () => import("./apply-screen"),
  }),
};
