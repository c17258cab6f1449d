import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";
import { Text } from "./text";
import { space, TARGET, themedStyles, useColors } from "./theme";
import { Touchable } from "./touchable";

export interface Column<Item> {
  title: string;
  cell(item: Item): ReactNode;
  /** Its share of the width; 1 by default. */
  flex?: number;
  figure?: boolean;
  /** Makes the column sortable, in a `Table`. */
  sortBy?(item: Item): string | number;
}

interface Sorting {
  title: string;
  descending: boolean;
}

interface TableHeadProps<Item> {
  columns: Column<Item>[];
  sorting?: Sorting;
  onSort?(column: Column<Item>): void;
}

const cellStyle = ({ flex = 1, figure }: Pick<Column<never>, "flex" | "figure">) =>
  ({
    flex,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: figure ? "flex-end" : "flex-start",
    paddingHorizontal: space.sm,
  }) as const;

export function TableHead<Item>({ columns, sorting, onSort }: TableHeadProps<Item>) {
  const styles = useStyles();
  const { forest } = useColors();
  const Arrow = sorting?.descending ? ArrowDown : ArrowUp;
  return (
    <View style={styles.head}>
      {columns.map((column) => {
        const title = (
          <Text strong variant="small" muted figure={column.figure} style={styles.words}>
            {column.title}
          </Text>
        );
        if (!onSort || !column.sortBy)
          return (
            <View key={column.title} style={cellStyle(column)}>
              {title}
            </View>
          );
        return (
          <Touchable key={column.title} onPress={() => onSort(column)} style={cellStyle(column)}>
            {title}
            {sorting?.title === column.title && <Arrow aria-hidden size={16} color={forest} />}
          </Touchable>
        );
      })}
    </View>
  );
}

interface TableRowProps<Item> {
  columns: Column<Item>[];
  item: Item;
  selected?: boolean;
  total?: boolean;
  onPress?(): void;
}

/** With `TableHead`, makes a `PagedList` a table. */
export function TableRow<Item>({ columns, item, selected, total, onPress }: TableRowProps<Item>) {
  const styles = useStyles();
  const cells = columns.map((column) => {
    const content = column.cell(item);
    const plain = typeof content === "string" || typeof content === "number";
    return (
      <View key={column.title} style={cellStyle(column)}>
        {plain ? (
          <Text strong={total} figure={column.figure} style={styles.words}>
            {content}
          </Text>
        ) : (
          content
        )}
      </View>
    );
  });
  const style = [styles.row, selected && styles.selected, total && styles.total];
  return onPress ? (
    <Touchable onPress={onPress} aria-current={selected} style={style}>
      {cells}
    </Touchable>
  ) : (
    <View style={style}>{cells}</View>
  );
}

interface TableProps<Item> {
  columns: Column<Item>[];
  items: readonly Item[];
  keyOf(item: Item): string;
  /** A last row that sorting leaves in place. */
  total?: Item;
  onPress?(item: Item): void;
  /** Below this width the table scrolls sideways. */
  minWidth?: number;
}

/** A table of rows that are all at hand, sortable by any column that has `sortBy`. */
export function Table<Item>({ columns, items, keyOf, total, onPress, minWidth }: TableProps<Item>) {
  const [sorting, setSorting] = useState<Sorting>();
  const sortBy = columns.find(({ title }) => title === sorting?.title)?.sortBy;
  const sign = sorting?.descending ? -1 : 1;
  const sorted = sortBy
    ? [...items].sort((a, b) => sign * (Number(sortBy(a) > sortBy(b)) - Number(sortBy(a) < sortBy(b))))
    : items;
  // Figures are wanted largest first, names from the top of the alphabet.
  const sort = ({ title, figure = false }: Column<Item>) =>
    setSorting({ title, descending: title === sorting?.title ? !sorting.descending : figure });

  const table = (
    <View style={{ flexGrow: 1, width: minWidth }}>
      <TableHead columns={columns} sorting={sorting} onSort={sort} />
      {sorted.map((item) => (
        <TableRow key={keyOf(item)} columns={columns} item={item} onPress={onPress && (() => onPress(item))} />
      ))}
      {total && <TableRow columns={columns} item={total} total />}
    </View>
  );
  return minWidth ? (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={{ flexGrow: 1 }}>
      {table}
    </ScrollView>
  ) : (
    table
  );
}

const useStyles = themedStyles((colors) => ({
  head: { flexDirection: "row", minHeight: TARGET, borderBottomWidth: 2, borderColor: colors.ink },
  row: {
    flexDirection: "row",
    minHeight: TARGET,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  selected: { backgroundColor: colors.forestTint },
  total: { marginTop: -1, borderTopWidth: 2, borderBottomWidth: 0, borderColor: colors.ink },
  words: { flexShrink: 1 },
}));
