/** The app's mark on a square of 100: a pair of antlers over a ledger's double rule. The icons are drawn from it too. */
export const MARK = {
  ground: "#1F5138",
  antlers:
    "M44 64C34 58 28 46 29 24M30 42 19 34M34 53 41 38M29 34 37 25M56 64C66 58 72 46 71 24M70 42 81 34M66 53 59 38M71 34 63 25",
  antlerColor: "#FAF7F0",
  rule: "M32 75H68M40 83H60",
  ruleColor: "#F08A6C",
};
