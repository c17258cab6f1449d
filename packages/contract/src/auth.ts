import { EVERYONE } from "@game-meat/domain/roles";
import { LANGUAGES } from "@game-meat/domain/wording";
import { refusals } from "./core/refusal";
import { route } from "./core/route";
import { code, filledText, type Infer, id, object, oneOf, rule } from "./core/shapes";
import { userFields } from "./users";

export const MIN_PASSWORD_LENGTH = 8;
const password = rule(filledText(200), (value) => value.length >= MIN_PASSWORD_LENGTH, {
  en: `Use at least ${MIN_PASSWORD_LENGTH} characters`,
  ja: `${MIN_PASSWORD_LENGTH}文字以上にしてください`,
});

/** Browsers set `cookie`, and get the refresh token where no script can read it. */
const delivery = object({ "cookie?": "boolean" });

const signedInUser = object({
  id,
  role: oneOf(EVERYONE),
  displayName: "string",
  loginId: "string",
  orgId: id,
  orgName: "string",
});
export type SignedInUser = Infer<typeof signedInUser>;

export const session = object({ accessToken: "string", "refreshToken?": "string", user: signedInUser });
export type Session = Infer<typeof session>;

export const authApi = {
  signIn: route({
    method: "POST",
    path: "/auth/sign-in",
    roles: "public",
    summary: "Sign in by login ID or e-mail address",
    body: { login: filledText(254), password: filledText(200), ...delivery },
    reply: session,
  }),
  refresh: route({
    method: "POST",
    path: "/auth/refresh",
    roles: "public",
    summary: "Trade a refresh token, from the body or the cookie, for new tokens",
    body: { "refreshToken?": filledText(200), ...delivery },
    reply: session,
  }),
  signOut: route({
    method: "POST",
    path: "/auth/sign-out",
    roles: "public",
    summary: "End the session of a refresh token",
    body: { "refreshToken?": filledText(200), ...delivery },
  }),
  readInvite: route({
    method: "POST",
    path: "/auth/read-invite",
    roles: "public",
    summary: "See whom an invite is for, without using it up",
    body: { code },
    reply: { displayName: "string", loginId: "string", orgName: "string" },
  }),
  acceptInvite: route({
    method: "POST",
    path: "/auth/accept-invite",
    roles: "public",
    summary: "Choose a password with an invite or reset code, and sign in",
    body: { code, password, ...delivery },
    reply: session,
  }),
  changePassword: route({
    method: "POST",
    path: "/auth/change-password",
    roles: EVERYONE,
    summary: "Change one's own password, which signs out every other device",
    body: { currentPassword: filledText(200), password },
  }),
  setUp: route({
    method: "POST",
    path: "/auth/set-up",
    roles: "public",
    summary: "Create the first processor and its administrator, with the code that an empty server prints",
    body: {
      code,
      name: filledText(100),
      language: oneOf(LANGUAGES),
      displayName: userFields.displayName,
      loginId: userFields.loginId,
      password,
      ...delivery,
    },
    reply: session,
  }),
};

export const authRefusals = refusals({
  sign_in_failed: {
    status: 401,
    en: "The login ID or password is wrong. No account? Ask your processor for an account",
    ja: "ログインIDまたはパスワードが違います。アカウントがない場合は、処理施設に発行を依頼してください",
  },
  wrong_password: {
    status: 422,
    field: "currentPassword",
    en: "This is not your current password",
    ja: "現在のパスワードが違います",
  },
  invalid_invite: {
    status: 404,
    field: "code",
    en: "This invite is unknown, used or expired. Ask your processor for a new one",
    ja: "この招待は無効か、使用済みか、期限切れです。処理施設に再発行を依頼してください",
  },
  invalid_setup_link: {
    status: 404,
    en: "This set-up link is wrong or has been used. Sign in instead",
    ja: "この初期設定リンクは無効か、使用済みです。ログインしてください",
  },
});
