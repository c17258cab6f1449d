import BookOpen from "lucide-react-native/icons/book-open";
import { screen } from "../../navigation/declare";

export const guideScreens = {
  Guide: screen({
    path: "guide",
    roles: "public",
    title: { en: "Guide", ja: "使い方" },
    load: () => import("./guide-screen"),
    menu: { icon: BookOpen, section: "you", order: 89 },
  }),
};
