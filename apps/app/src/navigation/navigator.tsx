import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo, useState } from "react";
import { useSession } from "../api/session";
import { commonText } from "../i18n/common-text";
import { useLanguage } from "../i18n/language";
import { useColors } from "../ui/theme";
import { ScreenHost } from "./screen-host";
import { Shell } from "./shell";
import { stackFor } from "./stacks";
import { navigator } from "./use-navigate";

const Stack = createNativeStackNavigator();

export function Navigator() {
  const role = useSession().user?.role;
  const language = useLanguage();
  const { paper } = useColors();
  const [trail, setTrail] = useState<string[]>([]);
  const noteTrail = () => setTrail(navigator.getRootState()?.routes.map(({ name }) => name) ?? []);

  const stack = useMemo(() => stackFor(role), [role]);
  const linking = useMemo(
    () => ({
      prefixes: ["gamemeat://"],
      config: { screens: Object.fromEntries(stack.map(([name, { path }]) => [name, path])) },
    }),
    [stack],
  );
  const theme = useMemo(() => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: paper } }), [paper]);

  return (
    <NavigationContainer ref={navigator} linking={linking} theme={theme} onReady={noteTrail} onStateChange={noteTrail}>
      <Shell trail={trail}>
        <Stack.Navigator initialRouteName="Home" screenOptions={{ headerShown: false }}>
          {stack.map(([name, declaration]) => (
            <Stack.Screen
              key={name}
              name={name}
              options={{ title: `${declaration.title[language]} – ${commonText[language].appName}` }}
            >
              {({ route }) => <ScreenHost name={name} declaration={declaration} params={route.params} />}
            </Stack.Screen>
          ))}
        </Stack.Navigator>
      </Shell>
    </NavigationContainer>
  );
}
