import { paymentsApi } from "@game-meat/contract/payments";
import Wallet from "lucide-react-native/icons/wallet";
import { screen } from "../../navigation/declare";

export const paymentScreens = {
  Balance: screen({
    path: "payments",
    query: ["hunterId", "open"],
    roles: paymentsApi.balance.roles,
    title: { en: "Payments", ja: "支払い" },
    load: () => import("./balance-screen"),
    menu: { icon: Wallet, section: "money", order: 50 },
  }),
  BankAccount: screen({
    path: "bank-accounts/:id",
    roles: paymentsApi.account.roles,
    title: { en: "Bank account", ja: "振込口座" },
    load: () => import("./bank-account-screen"),
  }),
};
