import { ADMINS, EVERYONE, STAFF } from "@game-meat/domain/roles";
import { refusals } from "./core/refusal";
import { route } from "./core/route";
import {
  day,
  filledText,
  type Infer,
  id,
  instant,
  nullable,
  object,
  oneOf,
  pageOf,
  pageQuery,
  partial,
  queryFlag,
  registrationNumber,
  revision,
  rule,
  text,
} from "./core/shapes";

const loginId = rule(filledText(254), (value) => !/\s/.test(value.trim()), {
  en: "Cannot contain spaces",
  ja: "空白は使えません",
});

export const email = rule(
  filledText(254),
  (value) => /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(value.normalize("NFKC").trim()),
  {
    en: "Enter an e-mail address, like name@example.jp",
    ja: "メールアドレスの形式で入力してください（例：name@example.jp）",
  },
);

export const userFields = object({
  role: oneOf(EVERYONE),
  displayName: filledText(100),
  loginId,
  "kana?": text(100),
  "email?": nullable(email),
  "phone?": nullable(text(30)),
  "address?": text(200),
  "invoiceRegNo?": nullable(registrationNumber),
  "registeredFrom?": nullable(day),
  "registeredTo?": nullable(day),
});

const user = object({
  id,
  revision,
  role: oneOf(EVERYONE),
  displayName: "string",
  kana: "string",
  loginId: "string",
  email: "string | null",
  phone: "string | null",
  address: "string",
  invoiceRegNo: "string | null",
  registeredFrom: nullable(day),
  registeredTo: nullable(day),
  active: "boolean",
  /** False until an invite is accepted, and again after a reset. */
  hasPassword: "boolean",
});
export type User = Infer<typeof user>;

const invite = object({ code: "string", url: "string", expiresAt: instant });
export type Invite = Infer<typeof invite>;

export const usersApi = {
  list: route({
    method: "GET",
    path: "/users",
    roles: STAFF,
    summary: "List hunters or the processor's own people, by reading",
    query: { "group?": oneOf(["hunters", "staff"]), "search?": text(100), "active?": queryFlag, ...pageQuery },
    reply: pageOf(user),
  }),
  get: route({
    method: "GET",
    path: "/users/:id",
    roles: EVERYONE,
    summary: "Read a person; hunters only themselves",
    reply: user,
  }),
  create: route({
    method: "POST",
    path: "/users",
    roles: ADMINS,
    summary: "Add a person, with a one-time invite",
    body: userFields,
    reply: { ...user, invite },
  }),
  update: route({
    method: "PATCH",
    path: "/users/:id",
    roles: ADMINS,
    summary: "Edit, disable or enable a person",
    body: { ...partial(userFields), "active?": "boolean", "revision?": revision },
    reply: user,
  }),
  reset: route({
    method: "POST",
    path: "/users/:id/reset",
    roles: ADMINS,
    summary: "Remove a person's password, sign them out everywhere, and make a new invite",
    reply: invite,
  }),
};

export const userRefusals = refusals({
  login_taken: {
    status: 409,
    field: "loginId",
    en: "This login ID is already in use",
    ja: "このログインIDはすでに使われています",
  },
  email_taken: {
    status: 409,
    field: "email",
    en: "This e-mail address is already in use",
    ja: "このメールアドレスはすでに使われています",
  },
  last_admin: {
    status: 409,
    en: "The last administrator cannot be disabled or demoted",
    ja: "最後の管理者は停止したり権限を変更したりできません",
  },
  hunter_has_records: {
    status: 409,
    field: "role",
    en: "A hunter who has records stays a hunter",
    ja: "記録のある捕獲者の権限は変更できません",
  },
  own_reset: {
    status: 409,
    en: "Change your own password from your account screen",
    ja: "自分のパスワードはアカウント画面から変更してください",
  },
  registration_ends_first: {
    status: 422,
    field: "registeredTo",
    constraints: ["users_registration_dates"],
    en: "The registration cannot end before it starts",
    ja: "登録の終了日は開始日以降にしてください",
  },
});
