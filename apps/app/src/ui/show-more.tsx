import type { Pages } from "../api/reads";
import { commonText } from "../i18n/common-text";
import { useText } from "../i18n/language";
import { Button } from "./button";

export function ShowMore({ pages: { loadMore, loadingMore } }: { pages: Pages<unknown> }) {
  const t = useText(commonText);
  return loadMore ? <Button kind="quiet" label={t.showMore} busy={loadingMore} onPress={loadMore} /> : null;
}
