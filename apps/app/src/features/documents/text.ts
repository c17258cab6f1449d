import { defineText } from "../../i18n/language";

export const documentText = defineText({
  en: {
    type: "Type",
    hunter: "Hunter",
    number: "Number",
    issued: "Issued",
    deliveries: "Deliveries",
    total: "Total",
    issue: "Issue a document",
    superseded: "Superseded",
    deleted: "Deleted",
    outdated: "Outdated",
    unconfirmed: "To confirm",
    atRate: (percent: number) => `At ${percent}%, before tax`,
    taxAt: (percent: number) => `Tax ${percent}%`,
  },
  ja: {
    type: "種類",
    hunter: "捕獲者",
    number: "番号",
    issued: "発行日時",
    deliveries: "取引日",
    total: "合計",
    issue: "書類を発行",
    superseded: "差し替え済み",
    deleted: "削除済み",
    outdated: "要再発行",
    unconfirmed: "確認待ち",
    atRate: (percent) => `${percent}%対象（税抜）`,
    taxAt: (percent) => `消費税 ${percent}%`,
  },
});
