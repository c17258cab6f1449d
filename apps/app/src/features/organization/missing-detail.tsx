import { organizationApi } from "@game-meat/contract/organization";
import { useRead } from "../../api/reads";
import { useMay } from "../../api/session";
import { defineText, useText } from "../../i18n/language";
import { goTo } from "../../navigation/use-navigate";
import { Notice } from "../../ui/notice";

const text = defineText({
  en: {
    address: "A label needs the organization's address.",
    invoiceRegNo: "An invoice needs the organization's registration number.",
    enter: "Enter it",
    notYours: (need: string) => `${need} An administrator adds it under Organization.`,
  },
  ja: {
    address: "ラベルの印刷には施設の所在地が必要です。",
    invoiceRegNo: "仕入明細書の発行には施設の登録番号が必要です。",
    enter: "施設情報を入力",
    notYours: (need) => `${need}管理者に「施設情報」の入力を頼んでください。`,
  },
});

/** A notice while the organization lacks the detail, from which an administrator enters it and comes back. */
export function useMissingDetail(detail: "address" | "invoiceRegNo", onLeave?: () => void) {
  const t = useText(text);
  const mayEnter = useMay(organizationApi.update);
  const organization = useRead(organizationApi.get, {}).data;
  if (!organization || organization[detail]) return null;
  if (!mayEnter) return <Notice tone="warning" text={t.notYours(t[detail])} />;

  function enter() {
    onLeave?.();
    goTo("Organization", { missing: detail });
  }
  return <Notice tone="warning" text={t[detail]} action={{ label: t.enter, onPress: enter }} />;
}
