import { useNavigationState, useRoute } from "@react-navigation/native";
import { type ComponentType, useMemo } from "react";
import { useSession } from "../api/session";
import SignInScreen from "../features/auth/sign-in-screen";
import HomeScreen from "../features/home/home-screen";
import { CrashBoundary } from "../features/monitoring/crash-boundary";
import { useLanguage } from "../i18n/language";
import { ScreenFrame } from "../ui/screen";
import { useWide } from "../ui/theme";
import type { ScreenDeclaration } from "./declare";
import { menuFor } from "./menu";
import { onDemand } from "./on-demand";
import { screens } from "./screens";
import { tabsFor } from "./tab-bar";
import { useNavigate } from "./use-navigate";

// These come with the first download, which saves every visit one more round trip.
const components = new Map<ScreenDeclaration, ComponentType>([
  [screens.SignIn, SignInScreen],
  [screens.Home, HomeScreen],
]);

function componentOf(declaration: ScreenDeclaration) {
  const component =
    components.get(declaration) ?? onDemand(declaration.load as () => Promise<{ default: ComponentType }>);
  components.set(declaration, component);
  return component;
}

interface ScreenHostProps {
  name: string;
  declaration: ScreenDeclaration;
  params: object | undefined;
}

/** Fetches a screen's code, and gives it its title, its way back and its parameters. */
export function ScreenHost({ name, declaration, params }: ScreenHostProps) {
  const { user } = useSession();
  const { back } = useNavigate();
  const wide = useWide();
  const shown = user || declaration.roles === "public" ? declaration : screens.SignIn;
  const Component = componentOf(shown);

  const entries = user ? (wide ? menuFor : tabsFor)(user.role) : [];
  const entry = entries.find((each) => each.name === name);
  const title = ((user && shown.menu?.label?.(user.role)) ?? shown.title)[useLanguage()];
  // A menu's screen that was opened for one record, such as a hunter's documents, is a step down from that record.
  const narrowed = Object.entries(params ?? {}).some(([param, value]) => param.endsWith("Id") && value);
  // So is one that another screen led to: the menu leaves only the home screen behind it.
  const { key } = useRoute();
  const ledTo = useNavigationState(({ routes }) =>
    routes.some((behind, at) => behind.name !== "Home" && routes[at + 1]?.key === key),
  );
  const top = shown === screens.SignIn || (entry && !narrowed && !ledTo);
  const frame = useMemo(() => ({ title, goBack: top ? undefined : back }), [title, top, back]);

  return (
    <ScreenFrame value={frame}>
      <CrashBoundary>
        <Component key={shown.roles === "public" ? undefined : user?.id} {...params} />
      </CrashBoundary>
    </ScreenFrame>
  );
}
