import { defineText } from "../../i18n/language";

export const personText = defineText({
  en: {
    role: "Role",
    displayName: "Name",
    kana: "Reading",
    loginId: "Login ID",
    email: "E-mail",
    phone: "Phone",
    address: "Address",
    registeredFrom: "Registered from",
    registeredTo: "Registered until",
    disabled: "Disabled",
    invited: "Not signed in yet",
    search: "Search by name or reading",
    nobody: "Nobody matches",
  },
  ja: {
    role: "権限",
    displayName: "氏名",
    kana: "ふりがな",
    loginId: "ログインID",
    email: "メールアドレス",
    phone: "電話番号",
    address: "住所",
    registeredFrom: "登録日",
    registeredTo: "登録の終了日",
    disabled: "停止中",
    invited: "未ログイン",
    search: "氏名・ふりがなで検索",
    nobody: "該当する人はいません",
  },
});
