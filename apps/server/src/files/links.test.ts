import { documentsApi } from "@game-meat/contract/documents";
import { expect, vi } from "vitest";
import { test } from "../../../../testing/server";

test("a file link opens its own file only, unaltered and until it expires", async ({ p, server }) => {
  async function slipLink() {
    const body = { type: "slip", captureIds: [(await p.graded()).id] };
    const params = await p.staff.call(documentsApi.issue, { body });
    return new URL((await p.hunter.call(documentsApi.get, { params })).fileUrl, server.url);
  }
  const [link, other] = [await slipLink(), await slipLink()];
  const statusOf = async (url) => (await fetch(url)).status;

  expect(await statusOf(link)).toBe(200);
  expect(await statusOf(new URL(other.pathname + link.search, link))).toBe(403);
  for (const name of ["expires", "saveAs", "signature"])
    expect(await statusOf(link.href.replace(`${name}=`, `${name}=9`)), name).toBe(403);
  const clock = vi.useFakeTimers({ toFake: ["Date"], now: Date.now() + 30 * 60_000 });
  expect(await statusOf(link).finally(clock.useRealTimers)).toBe(403);
});
