import type { Notification } from "@game-meat/contract/notifications";
import type { NoticeKind } from "@game-meat/domain/notices";
import { formatYen } from "@game-meat/domain/units";
import { defineText } from "../../i18n/language";

const yen = (amount = 0) => formatYen(amount);

const ISSUED = {
  slip: { en: "A purchase slip was issued", ja: "買取伝票が届きました" },
  delivery: { en: "A delivery note was issued", ja: "納品書が届きました" },
  receipt: { en: "A receipt was issued", ja: "領収書が届きました" },
  invoice: { en: "An invoice is ready to check", ja: "仕入明細書が届きました" },
};

export const noticeText = defineText<Record<NoticeKind, (facts: Notification["facts"]) => string>>({
  en: {
    received: () => "Your animal was received",
    priced: ({ totalYen }) => `Priced at ${yen(totalYen)}`,
    priceChanged: ({ previousTotalYen, totalYen }) => `Price changed: ${yen(previousTotalYen)} → ${yen(totalYen)}`,
    refused: ({ reason }) => `Your animal was refused: ${reason}`,
    documentIssued: ({ documentType = "slip" }) => ISSUED[documentType].en,
    receptionDeleted: () => "The reception was cancelled",
    purchaseDeleted: ({ previousTotalYen }) => `The purchase of ${yen(previousTotalYen)} was cancelled`,
  },
  ja: {
    received: () => "受入が完了しました",
    priced: ({ totalYen }) => `買取金額は ${yen(totalYen)} です`,
    priceChanged: ({ previousTotalYen, totalYen }) =>
      `買取金額が変わりました：${yen(previousTotalYen)} → ${yen(totalYen)}`,
    refused: ({ reason }) => `受け入れできませんでした：${reason}`,
    documentIssued: ({ documentType = "slip" }) => ISSUED[documentType].ja,
    receptionDeleted: () => "受入が取り消されました",
    purchaseDeleted: ({ previousTotalYen }) => `${yen(previousTotalYen)} の買取が取り消されました`,
  },
});
