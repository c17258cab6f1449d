import { monthCloseApi, monthCloseRefusals } from "@game-meat/contract/month-close";
import { monthPeriod } from "@game-meat/domain/calendar";
import { accountProblem } from "@game-meat/domain/zengin";
import { sql } from "../../db/sql";
import { implement } from "../../http/handlers";
import { mergePdfs } from "../../pdf/pages";
import { pdfOf } from "../documents/files";
import { byReading } from "../users/queries";
import { monthOverview } from "./overview";
import { cancelFile, canPay, lockOpenFile, makeFile, payFile, zenginBytes } from "./transfer-files";

export const monthCloseRoutes = implement(monthCloseApi, {
  async get({ query, db, language }) {
    const { rows, payer, openFile } = await db.transaction((tx) => monthOverview(tx, query.month));
    return {
      rows: rows.map(({ account, paysLater: _, ...row }) => ({
        ...row,
        bankProblem: accountProblem(account)?.[language] ?? null,
      })),
      payerProblem: canPay(payer) ? null : monthCloseRefusals.payer_missing.definition[language],
      openFile,
    };
  },

  async invoicesPdf({ query: { month, of }, db, services }) {
    const { from, to } = monthPeriod(month);
    const ids = await db.load<string[]>(sql`to_json(array(
      select d.id from documents d join users u on u.id = d.hunter_id
      where d.type = 'invoice' and d.state = 'live' and d.last_day between ${from} and ${to} and (${of === "all"} or not has_password(u.id))
      order by ${byReading()}, d.number))`);
    if (ids.length === 0) throw monthCloseRefusals.no_invoices();
    return { content: await mergePdfs(ids, (id) => pdfOf(services, id)), fileName: `invoices-${month}.pdf` };
  },

  makeFile: ({ body, db }) => db.transaction((tx) => makeFile(tx, body)),

  async downloadFile({ params, db }) {
    const file = await db.transaction((tx) => lockOpenFile(tx, params.id));
    return { content: zenginBytes(file), fileName: `zengin-${file.payOn}.txt` };
  },

  markPaid: ({ params, body, db }) => db.transaction((tx) => payFile(tx, params.id, body.paidOn)),

  cancelFile: ({ params, db }) => db.transaction((tx) => cancelFile(tx, params.id)),
});
