import { analysisApi } from "@game-meat/contract/analysis";
import ChartColumn from "lucide-react-native/icons/chart-column";
import { screen } from "../../navigation/declare";

export const analysisScreens = {
  Analysis: screen({
    path: "analysis",
    query: ["by", "from", "to"],
    roles: analysisApi.get.roles,
    title: { en: "Analysis", ja: "分析" },
    load: () => import("./analysis-screen"),
    menu: { icon: ChartColumn, section: "money", order: 54 },
  }),
};
