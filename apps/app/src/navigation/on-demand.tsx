import { type ComponentType, createElement, type ReactNode, useLayoutEffect, useState } from "react";
import { createStore } from "../store";
import { Screen } from "../ui/screen";
import { Loading } from "../ui/states";

const EMPTY_SCREEN = (
  <Screen>
    <Loading />
  </Screen>
);

/** Like React's `lazy`, which would keep its placeholder up for 300 ms however soon the code came. */
export function onDemand<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
  placeholder: ReactNode = EMPTY_SCREEN,
) {
  const loaded = createStore<ComponentType<Props> | undefined>(undefined);
  return function OnDemand(props: Props) {
    const component = loaded.use();
    const [failure, setFailure] = useState<Error>();
    useLayoutEffect(() => {
      if (!loaded.get()) load().then((module) => loaded.set(module.default), setFailure);
    }, [load]);
    if (failure) throw failure;
    return component ? createElement(component, props) : placeholder;
  };
}
