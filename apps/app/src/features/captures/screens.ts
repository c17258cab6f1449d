import { capturesApi } from "@game-meat/contract/captures";
import { EVERYONE, HUNTERS } from "@game-meat/domain/roles";
import PawPrint from "lucide-react-native/icons/paw-print";
import { screen } from "../../navigation/declare";

export const captureScreens = {
  Captures: screen({
    path: "captures",
    query: [
      "status",
      "species",
      "month",
      "hunterId",
      "rankId",
      "receivedFrom",
      "receivedTo",
      "condition",
      "search",
      "open",
    ],
    roles: capturesApi.list.roles,
    title: { en: "Captures", ja: "捕獲一覧" },
    load: () => import("./captures-screen"),
    menu: {
      icon: PawPrint,
      section: "work",
      order: 10,
      tabFor: EVERYONE,
      label: (role) => (role === "hunter" ? { en: "Captures", ja: "捕獲" } : { en: "Animals", ja: "個体" }),
    },
  }),
  NewCapture: screen({
    path: "captures/new",
    query: ["draft"],
    roles: HUNTERS,
    title: { en: "New capture", ja: "捕獲を登録" },
    load: () => import("./new-capture-screen"),
  }),
  QrSheet: screen({
    path: "captures/qr",
    query: ["ids"],
    roles: capturesApi.get.roles,
    title: { en: "QR sheet", ja: "QRコード一覧" },
    load: () => import("./qr-sheet-screen"),
  }),
  Capture: screen({
    path: "captures/:id",
    roles: capturesApi.get.roles,
    title: { en: "Capture", ja: "捕獲の記録" },
    load: () => import("./capture-screen"),
  }),
  EditCapture: screen({
    path: "captures/:id/edit",
    roles: capturesApi.update.roles,
    title: { en: "Edit capture", ja: "捕獲の記録を編集" },
    load: () => import("./edit-capture-screen"),
  }),
};
