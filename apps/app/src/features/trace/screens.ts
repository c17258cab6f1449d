import { traceApi } from "@game-meat/contract/trace";
import Search from "lucide-react-native/icons/search";
import { screen } from "../../navigation/declare";

const { roles } = traceApi.ofLot;
const title = { en: "Trace", ja: "トレース" };

export const traceScreens = {
  Search: screen({
    path: "search",
    roles,
    title: { en: "Search and trace", ja: "検索・トレース" },
    load: () => import("./search-screen"),
    menu: { icon: Search, section: "work", order: 40 },
  }),
  CaptureTrace: screen({ path: "captures/:id/trace", roles, title, load: () => import("./capture-trace-screen") }),
  LotTrace: screen({ path: "lots/:id/trace", roles, title, load: () => import("./lot-trace-screen") }),
};
