import { usersApi } from "@game-meat/contract/users";
import IdCard from "lucide-react-native/icons/id-card";
import Users from "lucide-react-native/icons/users";
import { screen } from "../../navigation/declare";

const { roles } = usersApi.create;

export const userScreens = {
  Hunters: screen({
    path: "hunters",
    query: ["open"],
    roles,
    title: { en: "Hunters", ja: "捕獲者" },
    load: () => import("./hunters-screen"),
    menu: { icon: Users, section: "setup", order: 70 },
  }),
  Staff: screen({
    path: "staff",
    query: ["open"],
    roles,
    title: { en: "Staff", ja: "スタッフ" },
    load: () => import("./staff-screen"),
    menu: { icon: IdCard, section: "setup", order: 72 },
  }),
  NewPerson: screen({
    path: "people/new",
    query: ["role"],
    roles,
    title: { en: "Add a person", ja: "アカウントを追加" },
    load: () => import("./new-person-screen"),
  }),
  Person: screen({
    path: "people/:id",
    roles,
    title: { en: "Person", ja: "アカウント" },
    load: () => import("./person-screen"),
  }),
  EditPerson: screen({
    path: "people/:id/edit",
    roles,
    title: { en: "Edit", ja: "アカウントを編集" },
    load: () => import("./edit-person-screen"),
  }),
};
