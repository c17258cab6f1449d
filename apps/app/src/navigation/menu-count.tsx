import { CountBadge } from "../ui/badge";
import type { MenuEntry } from "./declare";

/** What waits behind some entries of the menu. A component for each keeps their hooks in a fixed order. */
export function MenuCount({ items, soFar = 0 }: { items: Pick<MenuEntry, "useCount">[]; soFar?: number }) {
  const [first, ...rest] = items.filter(({ useCount }) => useCount);
  return first?.useCount ? (
    <AddCount useCount={first.useCount} rest={rest} soFar={soFar} />
  ) : (
    <CountBadge count={soFar} />
  );
}

function AddCount({
  useCount,
  rest,
  soFar,
}: {
  useCount(): number | undefined;
  rest: Pick<MenuEntry, "useCount">[];
  soFar: number;
}) {
  return <MenuCount items={rest} soFar={soFar + (useCount() ?? 0)} />;
}
