import { allows } from "@game-meat/contract/core/route";
import type { Role } from "@game-meat/domain/roles";
import type { ScreenDeclaration } from "./declare";
import { screens } from "./screens";

const notFound: ScreenDeclaration = {
  path: "*",
  roles: "public",
  title: { en: "Not found", ja: "ページが見つかりません" },
  load: () => import("./not-found-screen"),
};

/** The screens that a role can reach. Signed out, all of them can be, and ask for a sign-in first. */
export const stackFor = (role: Role | undefined) =>
  Object.entries<ScreenDeclaration>({ ...screens, NotFound: notFound }).filter(
    ([name, declaration]) => !role || (allows(declaration, role) && name !== "SignIn"),
  );
