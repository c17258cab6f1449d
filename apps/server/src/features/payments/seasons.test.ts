import { analysisApi } from "@game-meat/contract/analysis";
import { capturesApi } from "@game-meat/contract/captures";
import { documentsApi } from "@game-meat/contract/documents";
import { sheetRoutes } from "@game-meat/contract/exports";
import { historyApi } from "@game-meat/contract/history";
import { monthCloseApi } from "@game-meat/contract/month-close";
import { organizationApi } from "@game-meat/contract/organization";
import { paymentsApi } from "@game-meat/contract/payments";
import { pricesApi } from "@game-meat/contract/prices";
import { purchasesApi } from "@game-meat/contract/purchases";
import { receptionsApi } from "@game-meat/contract/receptions";
import { sum } from "@game-meat/domain/units";
import { parse } from "csv-parse/sync";
import fc from "fast-check";
import { expect } from "vitest";
import { createProcessor } from "../../../../../testing/processor";
import { test } from "../../../../../testing/server";
import { invariants } from "../../archive/check";

const YEAR = { from: "2026-01-01", to: "2026-12-31" };
const dayOf = (n) => `2026-${10 + (n % 3)}-${10 + (n % 19)}`;
const pick = (items, n) => items[n % items.length];
const documentsOf = async (p) =>
  (await p.admin.call(documentsApi.list, { query: { limit: 200 } })).items.filter(({ state }) => state === "live");
const issue = (p, body) =>
  p.admin.call(documentsApi.issue, {
    body: { hunterId: p.hunter.id, periodFrom: YEAR.from, periodTo: YEAR.to, renderOnDevice: true, ...body },
  });
const supersede = (p, params) => p.staff.call(documentsApi.supersede, { params, body: { renderOnDevice: true } });

/** Acts on one of the records that a list gives, if it has any. */
const onOne = (list, act) => async (p, n) => {
  const record = pick(await list(p), n);
  if (record) await act(p, record, n);
};
const gradedOf = async (p) => (await p.staff.call(capturesApi.list, { query: { status: "graded" } })).items;
const paymentsOf = async (p) => (await p.staff.call(paymentsApi.list)).items;
const gradingOf = (p, n) => ({ parts: p.parts(1000 + (n % 4999), n % 3001), rankId: p.ranks[n % 4 ? 0 : 3].id });

const deliver = (p, n) => p.graded(gradingOf(p, n), { receivedAt: `${dayOf(n)}T00:10:00+09:00` });
const payCash = (p, n, captureIds = []) =>
  p.staff.call(paymentsApi.create, {
    body: { hunterId: p.hunter.id, yen: 1 + (n % 9000), method: "cash", paidOn: dayOf(n), captureIds },
  });
const STEPS = [
  deliver,
  deliver,
  deliver,
  onOne(gradedOf, (p, capture, n) => p.grade(capture, gradingOf(p, n))),
  onOne(gradedOf, (p, { id, reception }, n) =>
    p.staff.call(receptionsApi.correct, {
      params: { id },
      body: { ...reception, receivedAt: `${dayOf(n)}T23:50:00+09:00` },
    }),
  ),
  onOne(gradedOf, (p, capture) =>
    p.admin.call(purchasesApi.delete, { params: capture, query: { confirm: capture.code } }),
  ),
  (p, n) => issue(p, { type: "invoice", periodFrom: dayOf(n) }),
  (p, n) =>
    issue(p, { type: "receipt", periodFrom: dayOf(n), pay: n % 2 ? { method: "cash", paidOn: dayOf(n) } : undefined }),
  onOne(documentsOf, supersede),
  onOne(documentsOf, (p, document) =>
    p.admin.call(documentsApi.delete, { params: document, query: { confirm: document.number } }),
  ),
  payCash,
  onOne(gradedOf, (p, { id }, n) => payCash(p, n, [id])),
  onOne(paymentsOf, (p, payment, n) =>
    p.staff.call(paymentsApi.correct, { params: payment, body: { ...payment, yen: 1 + (n % 9000) } }),
  ),
  (p, n) =>
    p.admin.call(pricesApi.addTaxRate, { body: { use: "food", effectiveFrom: dayOf(n), percent: n % 2 ? 1 : 8 } }),
];

/** A random step may rightly be refused for the state that it meets, and for nothing else. */
const unlessInConflict = (error) => expect(error, error.message).toMatchObject({ status: 409 });

test("over random seasons, screens, documents, balances and exports agree to the yen", { timeout: 180_000 }, async ({
  server,
}) => {
  const season = fc.array(fc.noBias(fc.tuple(fc.nat(STEPS.length - 1), fc.nat(999_999))), {
    minLength: 35,
    maxLength: 45,
  });
  const agrees = fc.asyncProperty(season, async (steps) => {
    const p = await createProcessor(server);
    await p.admin.call(organizationApi.update, { body: { invoiceRegNo: "T1234567890123" } });
    await p.setPrices(
      "2026-01-01",
      [p.loin, 3017],
      [p.thigh, 1493],
      [p.loin, 311, p.ranks[3]],
      [p.thigh, 157, p.ranks[3]],
    );
    for (const [step, n] of steps) await STEPS[step](p, n).catch(unlessInConflict);

    const strays = await server.services.asOwner(
      (tx) => tx`${invariants()["the figures that totals add up are not those of the stages"]}`,
    );
    expect(strays).toHaveLength(0);

    for (const document of await documentsOf(p))
      if (document.outdated) await supersede(p, document).catch(unlessInConflict);
    await issue(p, { type: "invoice" }).catch(unlessInConflict);

    const total = (records, key = "totalYen") => sum(records.map((record) => Number(record[key])));
    const exported = async (name) =>
      parse(await p.admin.call(sheetRoutes[name].csv, { query: YEAR }), { bom: true, columns: true });
    const documents = await documentsOf(p);
    const invoiced = total(documents.filter(({ type }) => type === "invoice"));
    const paid = total(await paymentsOf(p), "yen");
    const balance = await p.hunter.call(paymentsApi.balance, { params: p.hunter });

    expect({
      history: total((await p.hunter.call(historyApi.get)).items),
      analysis: total((await p.admin.call(analysisApi.get, { query: { ...YEAR, by: "rank" } })).items),
      ledger: total(await exported("purchases"), "Total"),
      balance: balance.dueYen + total(await exported("payments"), "Amount"),
    }).toEqual({ history: invoiced, analysis: invoiced, ledger: invoiced, balance: invoiced });
    expect((await p.staff.call(paymentsApi.balances, { query: { search: "カクウ" } })).items).toEqual([
      { id: p.hunter.id, displayName: p.hunter.displayName, dueYen: invoiced - paid },
    ]);
    expect(total(balance.unpaid, "dueYen")).toBe(Math.max(invoiced - paid, 0));
    for (const month of ["2026-10", "2026-11", "2026-12"]) {
      const { rows } = await p.admin.call(monthCloseApi.get, { query: { month } });
      const unpaidByThen = balance.unpaid.filter(({ receivedOn }) => receivedOn.slice(0, 7) <= month);
      expect(total(rows, "dueYen"), month).toBe(total(unpaidByThen, "dueYen"));
    }
    expect(total(documents.filter(({ type, outdated }) => type === "receipt" && !outdated))).toBeLessThanOrEqual(paid);
  });
  await fc.assert(agrees, { seed: 4, numRuns: 6, endOnFailure: true });
});
