import { capturesApi } from "@game-meat/contract/captures";
import { expect } from "vitest";
import { test } from "../../../../../testing/server";

test("a hunter edits and deletes a capture only until it is received", async ({ p }) => {
  const [open, received] = [await p.registered(), await p.received()];
  const edit = ({ id }, by) => by.call(capturesApi.update, { params: { id }, body: { notes: "右後脚", revision: 1 } });
  const remove = ({ id }) => p.hunter.call(capturesApi.delete, { params: { id } });

  expect(await edit(open, p.hunter)).toMatchObject({ notes: "右後脚", revision: 2 });
  await expect(edit(received, p.hunter)).rejects.toMatchObject({ code: "capture_locked" });
  await expect(remove(received)).rejects.toMatchObject({ code: "capture_locked" });
  expect((await edit(received, p.staff)).notes).toBe("右後脚");
  await remove(open);
  expect((await p.hunter.call(capturesApi.list)).items.map(({ id }) => id)).toEqual([received.id]);
});

test("the list is filtered by rank and by a short or a long period of reception, newest capture first", async ({
  p,
}) => {
  const deliver = async (day) =>
    p.receive(await p.registered({ capturedAt: `${day}T06:00:00+09:00` }), { receivedAt: `${day}T09:00:00+09:00` });
  const [march, october, november] = await Promise.all(["2026-03-01", "2026-10-31", "2026-11-01"].map(deliver));
  await Promise.all([p.registered(), p.grade(march), p.grade(november)]);

  for (const by of [p.hunter, p.staff])
    for (const [query, expected] of [
      [{ receivedFrom: "2026-10-31", receivedTo: "2026-11-01" }, [november, october]],
      [{ receivedFrom: "2026-03-01", receivedTo: "2026-10-31" }, [october, march]],
      [{ receivedFrom: "2026-11-01" }, [november]],
      [{ rankId: p.rank.id }, [november, march]],
      [{ rankId: p.rank.id, receivedTo: "2026-10-31" }, [march]],
      [{ rankId: p.ranks[1].id }, []],
    ])
      expect((await by.call(capturesApi.list, { query })).items).toMatchObject(expected.map(({ id }) => ({ id })));
});
