import type { PathParams, Route } from "@game-meat/contract/core/route";
import type { Role } from "@game-meat/domain/roles";
import type { Wording } from "@game-meat/domain/wording";
import type { Icon } from "../ui/icon";

export const MENU_SECTIONS = {
  work: undefined,
  money: { en: "Money and reports", ja: "精算・集計" },
  setup: { en: "Set-up", ja: "管理" },
  you: { en: "You", ja: "あなた" },
};

export interface MenuEntry {
  icon: Icon;
  section: keyof typeof MENU_SECTIONS;
  /** Lower comes first. Home is 0; leave gaps. */
  order: number;
  /** Narrows who sees the entry, among those who may open the screen. */
  roles?: readonly Role[];
  /** The roles for which it is one of the phone's four tabs. For the rest it is under More. */
  tabFor?: readonly Role[];
  /** Another name in the menu, for some roles or all. */
  label?: (role: Role) => Wording;
  /** A hook that counts what waits there. */
  useCount?: () => number | undefined;
}

export interface ScreenDeclaration<Path extends string = string, Query extends string = string> {
  /** Its URL, without the leading slash. Parameters reach the component as props. */
  path: Path;
  /** Optional parameters, which the URL carries in its query. */
  query?: readonly Query[];
  /** Take them from the route that the screen reads or writes. */
  roles: Route["roles"];
  title: Wording;
  /** The component is the module's default export, fetched when first opened. */
  load(): Promise<{ default: unknown }>;
  menu?: MenuEntry;
}

export const screen = <const Path extends string, const Query extends string = never>(
  declaration: ScreenDeclaration<Path, Query>,
) => declaration;

export type ParamsOfScreen<S> =
  S extends ScreenDeclaration<infer Path, infer Query> ? PathParams<Path> & Partial<Record<Query, string>> : never;
