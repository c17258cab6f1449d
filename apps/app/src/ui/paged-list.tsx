import type { ReactElement } from "react";
import { FlatList } from "react-native";
import type { Pages } from "../api/reads";
import { commonText } from "../i18n/common-text";
import { useText } from "../i18n/language";
import { Button } from "./button";
import { Pending } from "./states";
import { space } from "./theme";

interface PagedListProps<Item> {
  pages: Pages<Item>;
  renderItem(item: Item): ReactElement;
  empty: ReactElement;
  /** Filters or a `TableHead`; it scrolls away with the list. */
  header?: ReactElement;
}

/** A list of any length: it draws only what is near the view and fetches on. Put it in a `<Screen scroll={false}>`. */
export function PagedList<Item extends { id: string | number }>({
  pages,
  renderItem,
  empty,
  header,
}: PagedListProps<Item>) {
  const t = useText(commonText);
  const { data, loadMore, loadingMore } = pages;
  return (
    <FlatList
      data={data}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) => renderItem(item)}
      initialNumToRender={15}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: space.xl }}
      ListHeaderComponent={header}
      ListEmptyComponent={data ? empty : <Pending read={pages} />}
      ListFooterComponent={
        loadMore ? <Button kind="quiet" label={t.showMore} busy={loadingMore} onPress={loadMore} /> : null
      }
    />
  );
}
