import { documentsApi } from "@game-meat/contract/documents";
import { EVERYONE } from "@game-meat/domain/roles";
import FileText from "lucide-react-native/icons/file-text";
import { screen } from "../../navigation/declare";

const title = { en: "Documents", ja: "書類" };

export const documentScreens = {
  Documents: screen({
    path: "documents",
    query: ["type", "hunterId", "captureId", "from", "to", "deleted", "open"],
    roles: documentsApi.list.roles,
    title,
    load: () => import("./documents-screen"),
    menu: { icon: FileText, section: "work", order: 30, tabFor: EVERYONE },
  }),
  NewDocument: screen({
    path: "documents/new",
    query: ["captureId", "hunterId"],
    roles: documentsApi.issue.roles,
    title: { en: "Issue a document", ja: "書類の発行" },
    load: () => import("./new-document-screen"),
  }),
  Document: screen({
    path: "documents/:id",
    roles: documentsApi.get.roles,
    title,
    load: () => import("./document-screen"),
  }),
};
