import { capturesApi } from "@game-meat/contract/captures";
import { documentsApi } from "@game-meat/contract/documents";
import { lotsApi } from "@game-meat/contract/lots";

/** The address of each of a person's screens, on records of the demo. Administrators leave out what staff have. */
export async function screensOf({ id: userId, role, call }) {
  const first = async (route, query) => (await call(route, { query })).items[0];
  const { id, hunter } = await first(capturesApi.list, { status: "processed" });
  const document = await first(documentsApi.list, {});
  if (role === "hunter") {
    const registered = await first(capturesApi.list, { status: "registered" });
    return [
      ...["", "captures", `captures/${id}`, "captures/new", `captures/${registered.id}/edit`, "captures/qr"],
      ...["prices", "documents", `documents/${document.id}`, "history", "payments", `bank-accounts/${userId}`],
      ...["notifications", "more", "account", "account/password", "guide"],
    ];
  }
  const lot = await first(lotsApi.list, {});
  if (role === "staff")
    return [
      ...["", "scan", "walk-in", "search", "documents/new", `recalls/${id}`, `captures/${id}`],
      ...["reception", "grading", "butchering", "trace"].map((stage) => `captures/${id}/${stage}`),
      ...["lots", "lots/new", `lots/${lot.id}`, `lots/${lot.id}/edit`, `lots/${lot.id}/trace`],
    ];
  return [
    ...["", "captures", "analysis", "month-close", "payments", "exports", "change-log", "organization", "guide"],
    ...["hunters", "hunters/import", "staff", "people/new", `people/${hunter.id}`, `people/${hunter.id}/edit`],
    ...["edit", "history", "ranks-and-parts", "tax-rates"].map((screen) => `prices/${screen}`),
  ];
}
