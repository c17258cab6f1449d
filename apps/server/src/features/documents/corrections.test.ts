// What becomes of an issued document when something else changes afterwards.
import { setTimeout as sleep } from "node:timers/promises";
import { api } from "@game-meat/contract/api";
import { expect } from "vitest";
import { onRealPostgres, test } from "../../../../../testing/server";
import { confirmBySilence } from "./chores";

const body = { renderOnDevice: true };
const on = (day) => ({ receivedAt: `${day}T09:00:00+09:00` });
const issue = (p, type, { id }, more) =>
  p.staff.call(api.documents.issue, { body: { ...body, type, captureIds: [id], ...more } });
const pay = { method: "cash", paidOn: "2026-12-01" };

test("money stays with its receipt when an older delivery is graded later, and when the receipt is superseded", async ({
  p,
}) => {
  const older = await p.receive(await p.registered(), on("2026-10-31"));
  const paid = await p.graded({}, on("2026-11-01"));
  await p.staff.call(api.payments.create, { body: { ...pay, hunterId: p.hunter.id, yen: 14_580 } });
  const receipt = await issue(p, "receipt", paid);
  await p.grade(older);

  await expect(issue(p, "receipt", paid, { pay })).rejects.toMatchObject({ code: "already_receipted" });
  expect((await p.staff.call(api.documents.supersede, { params: receipt, body })).totalYen).toBe(14_580);
  expect((await p.staff.call(api.payments.balance, { params: p.hunter })).unpaid).toMatchObject([
    { captureId: older.id, dueYen: 14_580 },
  ]);
  expect((await p.admin.call(api.monthClose.get, { query: { month: "2026-10" } })).rows).toMatchObject([
    { dueYen: 14_580 },
  ]);
});

test("a successor's total is told beforehand, and a receipt with no money left says what to do", async ({ p }) => {
  const graded = await p.graded();
  const params = await issue(p, "receipt", graded, { pay });
  const lighter = await p.grade(graded, { parts: p.parts(1000, 4000) });
  expect(await p.staff.call(api.documents.previewSuccessor, { params })).toEqual({ totalYen: 9720 });
  expect((await p.staff.call(api.documents.list)).items).toMatchObject([{ id: params.id, state: "live" }]);

  await p.grade(lighter, { adjustments: [{ label: "廃棄", yen: -13_500 }] });
  await expect(p.staff.call(api.documents.supersede, { params, body })).rejects.toMatchObject({
    code: "receipt_emptied",
  });
});

test("a registration outdates the invoices whose days it covers, and nothing confirms those", async ({ p, server }) => {
  await p.admin.call(api.organization.update, { body: { invoiceRegNo: "T1234567890123" } });
  await issue(p, "invoice", await p.graded({}, on("2026-11-14")));
  const covered = await issue(p, "invoice", await p.graded({}, on("2026-11-15")));
  const register = (fields) => p.admin.call(api.users.update, { params: p.hunter, body: fields });
  await register({ invoiceRegNo: "T8700110005901", registeredFrom: "2026-11-15" });

  await expect(p.hunter.call(api.documents.confirm, { params: covered })).rejects.toMatchObject({
    code: "invoice_outdated",
  });
  await confirmBySilence(server.services, new Date(`${covered.confirmBy}T15:00:00Z`));
  expect((await p.staff.call(api.documents.list)).items).toMatchObject([
    { outdated: true, confirmation: null },
    { outdated: false, confirmation: "silence" },
  ]);

  const successor = await p.staff.call(api.documents.supersede, { params: covered, body });
  expect(successor).toMatchObject({ qualified: true, outdated: false });
  await register({ registeredFrom: "2026-11-16" });
  expect((await p.staff.call(api.documents.list, { query: { outdated: true } })).items).toMatchObject([
    { id: successor.id },
  ]);
});

test.runIf(onRealPostgres)(
  "a registration can be saved while an invoice is corrected, replaced or issued",
  async ({ p }) => {
    await p.admin.call(api.organization.update, { body: { invoiceRegNo: "T1234567890123" } });
    const register = (invoiceRegNo) =>
      p.admin.call(api.users.update, { params: p.hunter, body: { invoiceRegNo, registeredFrom: "2026-01-01" } });
    const meanwhile = [
      (graded) => issue(p, "invoice", graded).then(() => () => p.grade(graded, { parts: p.parts(1000) })),
      (graded) =>
        issue(p, "invoice", graded).then((params) => () => p.staff.call(api.documents.supersede, { params, body })),
      (graded) => () => issue(p, "invoice", graded),
    ];
    for (let delay = 0; delay < 10; delay++)
      for (const prepare of meanwhile) {
        await register(null);
        const act = await prepare(await p.graded());
        await Promise.all([act(), sleep(delay).then(() => register("T8700110005901"))]);
        const [latest] = (await p.staff.call(api.documents.list)).items;
        expect(latest.qualified || latest.outdated).toBe(true);
      }
  },
);
