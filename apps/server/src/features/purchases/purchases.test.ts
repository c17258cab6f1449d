import { capturesApi } from "@game-meat/contract/captures";
import { notificationsApi } from "@game-meat/contract/notifications";
import { expect } from "vitest";
import { test } from "../../../../../testing/server";

const noticesOf = async (hunter) => (await hunter.call(notificationsApi.list)).items.map(({ kind }) => kind);

test("the hunter sees the price, and hears of each change of total", async ({ p }) => {
  const graded = await p.graded();
  const seen = await p.hunter.call(capturesApi.get, { params: { id: graded.id } });
  expect(seen).toMatchObject({
    status: "graded",
    purchase: { subtotalYen: 13_500, taxYen: 1080, totalYen: 14_580, gradedBy: "見本 花子" },
  });

  const corrected = await p.grade(graded, { parts: p.parts(3000, 4000) });
  expect(corrected.purchase.totalYen).toBe(16_200);
  await p.grade(corrected, { parts: p.parts(3000, 4000) });
  expect(await noticesOf(p.hunter)).toEqual(["priceChanged", "priced", "received"]);
});
