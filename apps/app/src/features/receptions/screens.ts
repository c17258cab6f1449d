import { receptionsApi } from "@game-meat/contract/receptions";
import ScanLine from "lucide-react-native/icons/scan-line";
import { screen } from "../../navigation/declare";

const { roles } = receptionsApi.create;

export const receptionScreens = {
  Scan: screen({
    path: "scan",
    roles,
    title: { en: "Scan", ja: "スキャン" },
    load: () => import("./scan-screen"),
    menu: { icon: ScanLine, section: "work", order: 5 },
  }),
  WalkIn: screen({
    path: "walk-in",
    query: ["hunterId"],
    roles,
    title: { en: "Walk-in", ja: "持ち込み受入" },
    load: () => import("./walk-in-screen"),
  }),
  Reception: screen({
    path: "captures/:id/reception",
    roles,
    title: { en: "Reception", ja: "受入" },
    load: () => import("./reception-screen"),
  }),
};
