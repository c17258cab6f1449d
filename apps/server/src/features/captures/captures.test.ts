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
