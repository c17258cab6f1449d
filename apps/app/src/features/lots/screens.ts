import { lotsApi } from "@game-meat/contract/lots";
import Package from "lucide-react-native/icons/package";
import { screen } from "../../navigation/declare";

const { roles } = lotsApi.list;

export const lotScreens = {
  Lots: screen({
    path: "lots",
    query: ["view", "open"],
    roles,
    title: { en: "Lots", ja: "ロット" },
    load: () => import("./lots-screen"),
    menu: { icon: Package, section: "work", order: 20, tabFor: roles },
  }),
  NewLot: screen({
    path: "lots/new",
    query: ["captureId"],
    roles,
    title: { en: "Processing", ja: "加工" },
    load: () => import("./new-lots-screen"),
  }),
  Lot: screen({ path: "lots/:id", roles, title: { en: "Lot", ja: "ロット" }, load: () => import("./lot-screen") }),
  EditLot: screen({
    path: "lots/:id/edit",
    query: ["only"],
    roles,
    title: { en: "Correct the lot", ja: "ロットを訂正" },
    load: () => import("./edit-lot-screen"),
  }),
};
