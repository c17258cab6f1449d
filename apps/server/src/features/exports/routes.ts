import { Readable } from "node:stream";
import { exportRefusals, exportsApi, type SheetFormat, type SheetName, sheetRoutes } from "@game-meat/contract/exports";
import { yearPeriod } from "@game-meat/domain/calendar";
import { jsonRows } from "../../db/json";
import { sql } from "../../db/sql";
import { zipOf } from "../../files/zip";
import { implement } from "../../http/handlers";
import { mergePdfs } from "../../pdf/pages";
import { pdfDownload, renderPdf } from "../../pdf/render";
import { pdfOf } from "../documents/files";
import { loadOrganization } from "../organization/queries";
import { deliveryConfirmation } from "./delivery-confirmation";
import { analysisSheet, paymentsSheet, purchasesSheet } from "./money-sheets";
import { sheetDownload } from "./spreadsheet";
import { yearlyStatement } from "./statement";
import { capturesSheet, type ReportedCapture, receivedByHunterJson, surveySheet } from "./town-reports";

const SHEETS = {
  purchases: purchasesSheet,
  payments: paymentsSheet,
  analysis: analysisSheet,
  captures: capturesSheet,
  survey: surveySheet,
};

export const spreadsheetRoutes = (Object.keys(SHEETS) as SheetName[]).flatMap((name) =>
  (["csv", "xlsx"] satisfies SheetFormat[]).flatMap((format) =>
    implement(
      { download: sheetRoutes[name][format] },
      {
        async download({ query, db, request, language: asked }) {
          // Read before the stream starts, while a lost account can still be answered with a refusal.
          const organization = await loadOrganization(db);
          const language = /^(ja|en)/.test(request.headers["accept-language"] ?? "") ? asked : organization.language;
          return sheetDownload(`${name}_${query.from}_${query.to}`, format, SHEETS[name]({ db, language }, query));
        },
      },
    ),
  ),
);

export const exportRoutes = implement(exportsApi, {
  async deliveryConfirmations({ query, db }) {
    const [captures, organization] = await Promise.all([
      db.load<ReportedCapture[]>(receivedByHunterJson(query, query.hunterId)),
      loadOrganization(db),
    ]);
    if (captures.length === 0) throw exportRefusals.nothing_received();
    const hunters = [...new Set(captures.map(({ hunterId }) => hunterId))];
    const content = await mergePdfs(hunters, (id) =>
      renderPdf(
        deliveryConfirmation(
          captures.filter(({ hunterId }) => hunterId === id),
          organization,
        ),
      ),
    );
    return { content, fileName: `delivery-confirmations_${query.from}_${query.to}.pdf` };
  },

  statement: async ({ params, query, db }) => pdfDownload(await yearlyStatement(db, params.id, query.year)),

  async yearArchive({ params: { id }, query: { year }, db, services }) {
    const statement = await yearlyStatement(db, id, year);
    const { from, to } = yearPeriod(year);
    const documents = await db.load<{ id: string; number: string; state: string }[]>(
      jsonRows(
        sql`select id, number, state from documents where hunter_id = ${id} and state <> 'deleted' and last_day >= ${from} and first_day <= ${to} order by number`,
      ),
    );
    async function* entries() {
      yield { name: `${statement.title}.pdf`, content: [await renderPdf(statement)] };
      for (const document of documents)
        yield {
          name: `${document.state === "live" ? "" : "superseded/"}${document.number}.pdf`,
          content: [await pdfOf(services, document.id)],
        };
    }
    return { content: Readable.from(zipOf(entries()), { objectMode: false }), fileName: `documents-${year}.zip` };
  },
});
