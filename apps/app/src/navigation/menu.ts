import { allows } from "@game-meat/contract/core/route";
import type { Role } from "@game-meat/domain/roles";
import { MENU_SECTIONS, type ScreenDeclaration } from "./declare";
import { screens } from "./screens";

/** Only a screen that needs no parameter can be in the menu, so any of them opens as Home does. */
type MenuScreen = "Home";

export const menuFor = (role: Role) =>
  Object.entries<ScreenDeclaration>(screens)
    .flatMap(([name, { menu, title, roles }]) =>
      menu && allows({ roles }, role) && allows({ roles: menu.roles ?? roles }, role)
        ? [
            {
              ...menu,
              // Only an administrator's menu is long enough to need headings.
              section: role === "admin" ? menu.section : "work",
              name: name as MenuScreen,
              label: menu.label?.(role) ?? title,
              tab: menu.tabFor?.includes(role) ?? false,
            },
          ]
        : [],
    )
    .sort((a, b) => a.order - b.order);

type MenuItem = ReturnType<typeof menuFor>[number];

export const inSections = (menu: MenuItem[]) =>
  Object.entries(MENU_SECTIONS)
    .map(([key, title]) => ({ key, title, items: menu.filter(({ section }) => section === key) }))
    .filter(({ items }) => items.length > 0);
