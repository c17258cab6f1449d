import { CommonActions, createNavigationContainerRef, StackActions, useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import type { Params, ScreenName } from "./screens";

type Destination<Name extends ScreenName> =
  object extends Params<Name> ? [name: Name, params?: Params<Name>] : [name: Name, params: Params<Name>];

export const navigator = createNavigationContainerRef<Record<string, object | undefined>>();

/** Starts afresh at a screen of the menu, with only the home screen behind it. */
export function openFromMenu(name: ScreenName) {
  const home = { name: "Home", key: navigator.getRootState()?.routes.find((route) => route.name === "Home")?.key };
  navigator.resetRoot({ routes: name === "Home" ? [home] : [home, { name }] });
}

export const goHome = () => openFromMenu("Home");

export const goTo = <Name extends ScreenName>(...[name, params]: Destination<Name>) =>
  navigator.dispatch(StackActions.push(name, params));

export function useNavigate() {
  const navigation = useNavigation();
  return useMemo(() => {
    // A slow save can end after its screen was left, and must not then move the one in view.
    const ifInView = (move: () => void) => void (navigation.isFocused() && move());
    return {
      go: goTo,
      /** Takes this screen's place, as a record does its form's, so that Back skips the form. */
      replace: <Name extends ScreenName>(...[name, params]: Destination<Name>) =>
        ifInView(() => navigation.dispatch(StackActions.replace(name, params))),
      /** Goes back to a screen if it is behind this one, and otherwise takes this one's place. */
      returnTo: <Name extends ScreenName>(...[name, params]: Destination<Name>) =>
        ifInView(() => navigation.dispatch(StackActions.popTo(name, params))),
      back: () => ifInView(() => (navigation.canGoBack() ? navigation.goBack() : goHome())),
      startAt: (name: ScreenName) => ifInView(() => openFromMenu(name)),
      /** Changes this screen's own query, such as a filter. */
      setParams: (params: object) => navigation.dispatch(CommonActions.setParams(params)),
    };
  }, [navigation]);
}
