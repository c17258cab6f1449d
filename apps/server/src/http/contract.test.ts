import { allRefusals, api } from "@game-meat/contract/api";
import { capturesApi } from "@game-meat/contract/captures";
import { systemApi } from "@game-meat/contract/system";
import { expect } from "vitest";
import { test } from "../../../../testing/server";
import { endpoints } from "../features/endpoints";

const routes = Object.values(api).flatMap(Object.values);

test("every route of the contract is served and described", async ({ p }) => {
  expect(new Set(endpoints.map(({ route }) => route))).toEqual(new Set(routes));
  const { paths } = await p.anyone(systemApi.openApi);
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(routes.length);
  expect(paths["/captures"].post.requestBody.content["application/json"].schema.required).toContain("capturedAt");
});

test("no two refusals share a code", () => {
  const codes = allRefusals.map(({ code }) => code);
  expect(codes.filter((code, at) => codes.indexOf(code) !== at)).toEqual([]);
});

test("bad input is explained field by field, in the caller's language", async ({ p }) => {
  const body = {
    species: "deer",
    capturedAt: "2999-01-01T00:00:00Z",
    placeName: "谷".repeat(201),
    estimatedGrams: 500_001,
    notes: "\u0000",
  };
  await expect(p.hunter.call(capturesApi.create, { body, headers: { "accept-language": "ja" } })).rejects.toMatchObject(
    {
      status: 400,
      fields: {
        capturedAt: "未来の日時は指定できません",
        placeName: "200文字以内にしてください",
        method: "入力してください",
        estimatedGrams: "500000 以下にしてください",
        notes: "保存できない文字が含まれています",
      },
    },
  );
});

test("a list is not taken for an object whose fields are all optional", async ({ p }) => {
  await expect(p.registered({ hygiene: [] })).rejects.toMatchObject({ fields: { hygiene: "Must be an object" } });
  await expect(p.hunter.call(capturesApi.update, { params: await p.registered(), body: [] })).rejects.toMatchObject({
    code: "unreadable_request",
  });
});
