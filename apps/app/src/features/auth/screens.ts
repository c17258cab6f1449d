import { EVERYONE } from "@game-meat/domain/roles";
import CircleUser from "lucide-react-native/icons/circle-user";
import { screen } from "../../navigation/declare";

export const authScreens = {
  SignIn: screen({
    path: "sign-in",
    roles: "public",
    title: { en: "Sign in", ja: "ログイン" },
    load: () => import("./sign-in-screen"),
  }),
  SetUp: screen({
    path: "set-up/:code",
    roles: "public",
    title: { en: "Set up", ja: "初期設定" },
    load: () => import("./set-up-screen"),
  }),
  InviteCode: screen({
    path: "invite",
    roles: "public",
    title: { en: "Invite code", ja: "招待コード" },
    load: () => import("./invite-code-screen"),
  }),
  Invite: screen({
    path: "invite/:code",
    query: ["server"],
    roles: "public",
    title: { en: "Invite", ja: "招待" },
    load: () => import("./invite-screen"),
  }),
  Account: screen({
    path: "account",
    roles: EVERYONE,
    title: { en: "Account", ja: "アカウント" },
    load: () => import("./account-screen"),
    menu: { icon: CircleUser, section: "you", order: 90 },
  }),
  Password: screen({
    path: "account/password",
    roles: EVERYONE,
    title: { en: "Change password", ja: "パスワードの変更" },
    load: () => import("./password-screen"),
  }),
};
