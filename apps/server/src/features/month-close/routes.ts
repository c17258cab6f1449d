import { monthCloseApi, monthCloseRefusals } from "@game-meat/contract/month-close";
import { type Day, monthPeriod } from "@game-meat/domain/calendar";
import { sum, type Yen } from "@game-meat/domain/units";
import { accountProblem, type BankAccount, zenginText } from "@game-meat/domain/zengin";
import Encoding from "encoding-japanese";
import { load } from "../../db/json";
import { columns, found, sql, type Transaction } from "../../db/sql";
import { implement } from "../../http/handlers";
import { mergePdfs } from "../../pdf/read";
import { pdfOf } from "../documents/files";
import { lockMoney } from "../payments/ledger";
import { requireTotal } from "../purchases/pricing";
import { byReading } from "../users/queries";
import { monthOverview, transferFileJson } from "./overview";

interface FileContent {
  payer: BankAccount;
  transfers: { hunterId: string; account: BankAccount; yen: Yen }[];
}

const canPay = (payer: BankAccount | null): payer is BankAccount => !!payer?.clientCode && !accountProblem(payer);

async function openFile(tx: Transaction, id: string) {
  await lockMoney(tx);
  const file = found(
    await tx<
      { state: string; payOn: Day; content: FileContent }[]
    >`select state, pay_on, content from transfer_files where id = ${id}`,
  );
  if (file.state !== "open") throw monthCloseRefusals.file_closed();
  return file;
}

async function closeFile(tx: Transaction, id: string, state: "paid" | "cancelled") {
  await tx`update transfer_files set state = ${state} where id = ${id}`;
  return load<never>(tx, transferFileJson(sql`id = ${id}`));
}

export const monthCloseRoutes = implement(monthCloseApi, {
  async get({ query, db, language }) {
    const { rows, payer, openFile: file } = await db.transaction((tx) => monthOverview(tx, query.month));
    return {
      rows: rows.map(({ account, paysLater: _, ...row }) => ({
        ...row,
        bankProblem: accountProblem(account)?.[language] ?? null,
      })),
      payerProblem: canPay(payer) ? null : monthCloseRefusals.payer_missing.definition[language],
      openFile: file,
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

  makeFile: ({ body: { month, payOn, expectedTotalYen }, db }) =>
    db.transaction(async (tx) => {
      await lockMoney(tx);
      const { rows, payer } = await monthOverview(tx, month);
      if (!canPay(payer)) throw monthCloseRefusals.payer_missing();
      const transfers = rows.flatMap(({ hunter, account, dueYen }) =>
        account && dueYen > 0 && !accountProblem(account) ? [{ hunterId: hunter.id, account, yen: dueYen }] : [],
      );
      if (transfers.length === 0) throw monthCloseRefusals.nothing_to_transfer();
      const totalYen = sum(transfers.map(({ yen }) => yen));
      requireTotal({ totalYen }, expectedTotalYen);

      const content = sql`${JSON.stringify({ payer, transfers } satisfies FileContent)}::text::jsonb`;
      await tx`insert into transfer_files ${columns({ month, payOn, totalYen, content })}`;
      return load(tx, transferFileJson(sql`state = 'open'`));
    }),

  async downloadFile({ params, db }) {
    const { payOn, content } = await db.transaction((tx) => openFile(tx, params.id));
    const bytes = Encoding.convert(Encoding.stringToCode(zenginText(content.payer, payOn, content.transfers)), {
      from: "UNICODE",
      to: "SJIS",
    });
    return { content: Buffer.from(bytes), fileName: `zengin-${payOn}.txt` };
  },

  markPaid: ({ params: { id }, body: { paidOn }, db }) =>
    db.transaction(async (tx) => {
      const { transfers } = (await openFile(tx, id)).content;
      await tx`insert into payments ${tx(transfers.map(({ hunterId, yen }) => ({ hunterId, yen, paidOn, method: "transfer" })))}`;
      return closeFile(tx, id, "paid");
    }),

  cancelFile: ({ params: { id }, db }) =>
    db.transaction(async (tx) => {
      await openFile(tx, id);
      return closeFile(tx, id, "cancelled");
    }),
});
