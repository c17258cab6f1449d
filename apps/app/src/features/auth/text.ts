import { MIN_PASSWORD_LENGTH } from "@game-meat/contract/auth";
import { defineText } from "../../i18n/language";

export const authText = defineText({
  en: {
    loginId: "Login ID",
    password: "Password",
    newPassword: "New password",
    passwordHint: `At least ${MIN_PASSWORD_LENGTH} characters. A short sentence is easy to remember.`,
    showPassword: "Show password",
    processor: "Processor",
    name: "Name",
  },
  ja: {
    loginId: "ログインID",
    password: "パスワード",
    newPassword: "新しいパスワード",
    passwordHint: `${MIN_PASSWORD_LENGTH}文字以上。短い文にすると覚えやすくなります。`,
    showPassword: "パスワードを表示",
    processor: "処理施設",
    name: "氏名",
  },
});
