import { pricesApi } from "@game-meat/contract/prices";
import JapaneseYen from "lucide-react-native/icons/japanese-yen";
import { screen } from "../../navigation/declare";

const { roles } = pricesApi.createVersion;
const title = { en: "Ranks and prices", ja: "ランクと単価" };

export const priceScreens = {
  Prices: screen({
    path: "prices",
    query: ["versionId"],
    roles: pricesApi.list.roles,
    title,
    load: () => import("./prices-screen"),
    menu: {
      icon: JapaneseYen,
      section: "setup",
      order: 74,
      label: (role) => (role === "hunter" ? { en: "Today's prices", ja: "本日の買取単価" } : title),
    },
  }),
  EditPrices: screen({
    path: "prices/edit",
    query: ["from"],
    roles,
    title: { en: "Change prices", ja: "単価の変更" },
    load: () => import("./edit-prices-screen"),
  }),
  PriceHistory: screen({
    path: "prices/history",
    roles: pricesApi.versions.roles,
    title: { en: "Price history", ja: "単価の履歴" },
    load: () => import("./price-history-screen"),
  }),
  Catalogue: screen({
    path: "prices/ranks-and-parts",
    roles,
    title: { en: "Ranks and parts", ja: "ランクと部位" },
    load: () => import("./catalogue-screen"),
  }),
  TaxRates: screen({
    path: "prices/tax-rates",
    roles,
    title: { en: "Tax rates", ja: "消費税率" },
    load: () => import("./tax-rates-screen"),
  }),
};
