import { screen } from "../../navigation/declare";

export const authScreens = {
  SignIn: screen({
    path: "sign-in",
    roles: "public",
    title: { en: "Sign in", ja: "ログイン" },
    load: () => import("./sign-in-screen"),
  }),
};
