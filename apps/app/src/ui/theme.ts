import { Appearance, StyleSheet, useWindowDimensions } from "react-native";
import { createStore } from "../store";

const light = {
  paper: "#FAF7F0",
  sheet: "#FFFFFF",
  ink: "#1C2420",
  muted: "#59625B",
  rule: "#DDD8CA",
  /** The edge of a control, which needs more contrast than a rule. */
  edge: "#858B80",
  forest: "#1F5138",
  onForest: "#FFFFFF",
  forestTint: "#E3EDE2",
  seal: "#B3361B",
  sealTint: "#FBE9E3",
  amber: "#7A5200",
  amberTint: "#FBF0D2",
  indigo: "#27497A",
  indigoTint: "#E4ECF7",
  plum: "#6A3667",
  plumTint: "#F2E6F0",
  stoneTint: "#ECE8DC",
  scrim: "rgba(20, 26, 22, 0.55)",
};

export type Colors = typeof light;

const dark: Colors = {
  paper: "#151A17",
  sheet: "#1E2521",
  ink: "#EEF0EA",
  muted: "#A9B3AA",
  rule: "#343D37",
  edge: "#758077",
  forest: "#8FD0A8",
  onForest: "#10251A",
  forestTint: "#22382B",
  seal: "#FF9C85",
  sealTint: "#43241D",
  amber: "#EFC567",
  amberTint: "#3A3018",
  indigo: "#A5C4F2",
  indigoTint: "#212F44",
  plum: "#E2B1DE",
  plumTint: "#392838",
  stoneTint: "#2A312C",
  scrim: "rgba(0, 0, 0, 0.7)",
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = 4;
/** The smallest thing that a thumb is asked to hit. */
export const TARGET = 48;
const WIDE_FROM = 900;

const colorsOf = (scheme: unknown) => (scheme === "dark" ? dark : light);
// One listener for the whole app. In browsers, useColorScheme adds and removes one at every render of every text.
const palette = createStore(colorsOf(Appearance.getColorScheme()));
Appearance.addChangeListener(({ colorScheme }) => palette.set(colorsOf(colorScheme)));

export const useColors = palette.use;

/** True where there is room for the sidebar, tables, and a list beside its detail. */
export const useWide = () => useWindowDimensions().width >= WIDE_FROM;

export type Tone = "neutral" | "good" | "info" | "warning" | "danger" | "special";

export function useTone(tone: Tone) {
  const colors = useColors();
  const [color, backgroundColor] = {
    neutral: [colors.muted, colors.stoneTint],
    good: [colors.forest, colors.forestTint],
    info: [colors.indigo, colors.indigoTint],
    warning: [colors.amber, colors.amberTint],
    danger: [colors.seal, colors.sealTint],
    special: [colors.plum, colors.plumTint],
  }[tone] as [string, string];
  return { color, backgroundColor };
}

/** Builds a component's styles once for each theme, and returns the hook that picks between them. */
export function themedStyles<const Styles extends Parameters<typeof StyleSheet.create>[0]>(
  build: (colors: Colors) => Styles,
) {
  const [onLight, onDark] = [light, dark].map((colors) => StyleSheet.create(build(colors))) as [Styles, Styles];
  return () => (useColors() === dark ? onDark : onLight);
}
