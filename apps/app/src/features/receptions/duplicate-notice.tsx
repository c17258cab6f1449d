import { receptionsApi } from "@game-meat/contract/receptions";
import { useRead } from "../../api/reads";
import { perform } from "../../forms/perform";
import { defineText, useText } from "../../i18n/language";
import { useNavigate } from "../../navigation/use-navigate";
import { Button } from "../../ui/button";
import { Notice } from "../../ui/notice";
import { CaptureRow } from "../captures/capture-row";

const text = defineText({
  en: {
    likely: "This may be the same animal as another record of this hunter's.",
    merge: "Same animal: merge them",
    effect:
      "The walk-in record stays, with its stages, and takes over the hunter's position, notes and photos. The hunter's own record and its code go.",
    merged: "Merged",
  },
  ja: {
    likely: "この捕獲者の別の記録と、同じ個体かもしれません。",
    merge: "同じ個体としてまとめる",
    effect:
      "持ち込みの記録を残し、捕獲者が入力した位置・メモ・写真を引き継ぎます。捕獲者側の記録と個体番号はなくなります。",
    merged: "1件にまとめました",
  },
});

export function DuplicateNotice({ id }: { id: string }) {
  const t = useText(text);
  const { replace } = useNavigate();
  const pairs = useRead(receptionsApi.duplicates, { params: { id } }).data?.items ?? [];
  return pairs.map(({ own, walkIn }) => {
    const onDone = () => own.id === id && replace("Capture", { id: walkIn.id });
    const merge = () =>
      perform(
        receptionsApi.merge,
        { params: { id: own.id }, body: { walkInId: walkIn.id } },
        { confirm: { title: t.merge, message: t.effect }, doneMessage: t.merged, onDone },
      );
    return (
      <Notice key={own.id + walkIn.id} tone="warning" text={t.likely}>
        <CaptureRow capture={own.id === id ? walkIn : own} />
        <Button kind="outlined" label={t.merge} needsNetwork onPress={merge} />
      </Notice>
    );
  });
}
