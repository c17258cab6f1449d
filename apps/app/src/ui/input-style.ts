import { RADIUS, space, useColors } from "./theme";

/** The box that every kind of input shares. */
export function useInputStyle(invalid?: boolean) {
  const colors = useColors();
  return {
    minHeight: 52,
    paddingLeft: space.md,
    paddingRight: space.md,
    borderWidth: invalid ? 2 : 1,
    borderColor: invalid ? colors.seal : colors.edge,
    borderRadius: RADIUS,
    backgroundColor: colors.sheet,
    color: colors.ink,
    fontSize: 18,
  };
}
