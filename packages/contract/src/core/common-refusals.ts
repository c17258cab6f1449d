import { refusals } from "./refusal";

/** What any route may answer. */
export const commonRefusals = refusals({
  invalid_input: { status: 400, en: "Check the input. {problems}", ja: "入力内容を確認してください。{problems}" },
  unreadable_request: {
    status: 400,
    en: "The request could not be read: {cause}",
    ja: "リクエストを読み取れません：{cause}",
  },
  not_signed_in: { status: 401, en: "Sign in again", ja: "もう一度ログインしてください" },
  account_disabled: {
    status: 401,
    en: "This account is disabled. Ask your processor for an account",
    ja: "このアカウントは停止されています。処理施設にお問い合わせください",
  },
  contract_inactive: {
    status: 401,
    en: "Signed out: contract inactive",
    ja: "契約が有効でないため、ログアウトしました",
  },
  not_permitted: { status: 403, en: "Not permitted", ja: "この操作は許可されていません" },
  not_found: {
    status: 404,
    en: "Not found. It may have been deleted",
    ja: "見つかりません。削除された可能性があります",
  },
  stale_revision: {
    status: 409,
    en: "Someone else changed this record first",
    ja: "ほかの人が先にこの記録を変更しました",
  },
  idempotency_conflict: {
    status: 409,
    en: "An earlier attempt was already saved, with other values",
    ja: "前回の送信が別の内容ですでに保存されています",
  },
  conflicts_with_records: {
    status: 409,
    en: "This conflicts with other records",
    ja: "ほかの記録と矛盾するため保存できません",
  },
  too_large: { status: 413, en: "Too large: the limit is {limit}", ja: "サイズが大きすぎます。上限は {limit} です" },
  wrong_confirmation: {
    status: 422,
    field: "confirm",
    en: "Type {expected} to delete",
    ja: "削除するには {expected} と入力してください",
  },
  too_many_attempts: {
    status: 429,
    en: "Too many attempts. Try again in {minutes} minutes",
    ja: "試行回数が多すぎます。{minutes}分後にもう一度お試しください",
  },
  internal_error: {
    status: 500,
    en: "Something went wrong on the server. Try again",
    ja: "サーバーで問題が発生しました。もう一度お試しください",
  },
  storage_full: {
    status: 507,
    en: "The server's storage is full. Tell whoever runs it, then try again",
    ja: "サーバーの保存容量がいっぱいです。サーバーの管理者に連絡してから、もう一度お試しください",
  },
  service_unavailable: {
    status: 503,
    en: "Service unavailable, retry",
    ja: "サービスに接続できません。再試行してください",
  },
});
