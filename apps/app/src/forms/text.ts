import { defineText } from "../i18n/language";

export const formText = defineText({
  en: {
    checkFields: "Check the marked fields",
    chooseOne: "Choose one",
    draftRestored: "Your unsaved draft was restored.",
    discardDraft: "Discard draft",
    discardQuestion: "Discard this draft?",
    conflict:
      "Someone else changed this record while you were editing. Their changes are kept where you changed nothing.",
    bothValues: (theirs: string, yours: string) => `Theirs: ${theirs} · Yours: ${yours}`,
    alreadySaved: "Your earlier attempt was saved after all. Confirm to save these values as a correction.",
    correctOrAdd: "Your earlier attempt was saved after all. Do these values correct it, or are they another record?",
    correctEarlier: "Correct the earlier one",
    addAnother: "Save as another",
  },
  ja: {
    checkFields: "印のついた項目を確認してください",
    chooseOne: "選んでください",
    draftRestored: "保存前の下書きを復元しました。",
    discardDraft: "下書きを捨てる",
    discardQuestion: "この下書きを捨てますか？",
    conflict: "編集中に、ほかの人がこの記録を変更しました。あなたが変更していない項目には、相手の変更を残します。",
    bothValues: (theirs, yours) => `相手：${theirs} ／ あなた：${yours}`,
    alreadySaved: "前回の送信は保存されていました。確定すると、この内容に訂正します。",
    correctOrAdd: "前回の送信は保存されていました。この内容は前回の訂正ですか、それとも別の記録ですか？",
    correctEarlier: "前回の記録を訂正する",
    addAnother: "別の記録にする",
  },
});
