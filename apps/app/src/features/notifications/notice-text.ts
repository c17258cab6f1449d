import type { Notification } from "@game-meat/contract/notifications";
import type { NoticeKind } from "@game-meat/domain/notices";
import { formatYen } from "@game-meat/domain/units";
import { defineText } from "../../i18n/language";

const yen = (amount = 0) => formatYen(amount);

export const noticeText = defineText<Record<NoticeKind, (facts: Notification["facts"]) => string>>({
  en: {
    received: () => "Your animal was received",
    priced: ({ totalYen }) => `Priced at ${yen(totalYen)}`,
    priceChanged: ({ previousTotalYen, totalYen }) => `Price changed: ${yen(previousTotalYen)} → ${yen(totalYen)}`,
    refused: ({ reason }) => `Your animal was refused: ${reason}`,
    documentIssued: ({ documentNumber }) => `Document ${documentNumber} was issued`,
    receptionDeleted: () => "The reception was cancelled",
    purchaseDeleted: ({ previousTotalYen }) => `The purchase of ${yen(previousTotalYen)} was cancelled`,
  },
  ja: {
    received: () => "受入が完了しました",
    priced: ({ totalYen }) => `買取金額は ${yen(totalYen)} です`,
    priceChanged: ({ previousTotalYen, totalYen }) =>
      `買取金額が変わりました：${yen(previousTotalYen)} → ${yen(totalYen)}`,
    refused: ({ reason }) => `受け入れできませんでした：${reason}`,
    documentIssued: ({ documentNumber }) => `書類 ${documentNumber} が発行されました`,
    receptionDeleted: () => "受入が取り消されました",
    purchaseDeleted: ({ previousTotalYen }) => `${yen(previousTotalYen)} の買取が取り消されました`,
  },
});
