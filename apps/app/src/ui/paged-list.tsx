import type { ReactElement } from "react";
import { FlatList } from "react-native";
import type { Pages } from "../api/reads";
import { ShowMore } from "./show-more";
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
  const { data, loadMore } = pages;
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
      ListFooterComponent={<ShowMore pages={pages} />}
    />
  );
}
