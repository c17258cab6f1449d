import type { BodyOf } from "@game-meat/contract/core/route";
import { type monthCloseApi, monthCloseRefusals, type TransferFile } from "@game-meat/contract/month-close";
import type { Day } from "@game-meat/domain/calendar";
import { sum, type Yen } from "@game-meat/domain/units";
import { accountProblem, type BankAccount, zenginText } from "@game-meat/domain/zengin";
import Encoding from "encoding-japanese";
import { load } from "../../db/json";
import { columns, found, sql, type Transaction } from "../../db/sql";
import { lockMoney } from "../payments/ledger";
import { requireTotal } from "../purchases/pricing";
import { monthOverview, transferFileJson } from "./overview";

interface FileContent {
  payer: BankAccount;
  transfers: { hunterId: string; account: BankAccount; yen: Yen }[];
}

interface StoredFile {
  state: TransferFile["state"];
  payOn: Day;
  content: FileContent;
}

export const canPay = (payer: BankAccount | null): payer is BankAccount =>
  !!payer?.clientCode && !accountProblem(payer);

export async function lockOpenFile(tx: Transaction, id: string) {
  await lockMoney(tx);
  const file = found(await tx<StoredFile[]>`select state, pay_on, content from transfer_files where id = ${id}`);
  if (file.state !== "open") throw monthCloseRefusals.file_closed();
  return file;
}

async function closeFile(tx: Transaction, id: string, state: "paid" | "cancelled") {
  await tx`update transfer_files set state = ${state} where id = ${id}`;
  return load<TransferFile>(tx, transferFileJson(sql`id = ${id}`));
}

export async function makeFile(
  tx: Transaction,
  { month, payOn, expectedTotalYen }: BodyOf<typeof monthCloseApi.makeFile>,
) {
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
  return load<TransferFile>(tx, transferFileJson(sql`state = 'open'`));
}

export async function payFile(tx: Transaction, id: string, paidOn: Day) {
  const { transfers } = (await lockOpenFile(tx, id)).content;
  await tx`insert into payments ${tx(transfers.map(({ hunterId, yen }) => ({ hunterId, yen, paidOn, method: "transfer" })))}`;
  return closeFile(tx, id, "paid");
}

export async function cancelFile(tx: Transaction, id: string) {
  await lockOpenFile(tx, id);
  return closeFile(tx, id, "cancelled");
}

export function zenginBytes({ payOn, content: { payer, transfers } }: StoredFile) {
  const text = Encoding.stringToCode(zenginText(payer, payOn, transfers));
  return Buffer.from(Encoding.convert(text, { from: "UNICODE", to: "SJIS" }));
}
