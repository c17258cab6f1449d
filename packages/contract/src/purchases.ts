import { ADMINS, STAFF } from "@game-meat/domain/roles";
import type { Yen } from "@game-meat/domain/units";
import { capture } from "./capture-record";
import { refusals } from "./core/refusal";
import { route } from "./core/route";
import { filledText, grams, id, integer, listOf, pastInstant, revision, typedConfirmation, yen } from "./core/shapes";

export const MAX_ADJUSTMENT_YEN: Yen = 1_000_000;

export const purchasesApi = {
  save: route({
    method: "PUT",
    path: "/captures/:id/purchase",
    roles: STAFF,
    summary: "Grade and weigh an animal, or correct that. reprice takes the prices now in force for its reception day",
    body: {
      rankId: id,
      parts: listOf({ partTypeId: id, grams }, { min: 1, max: 100 }),
      "adjustments?": listOf(
        { label: filledText(50), yen: integer<Yen>(-MAX_ADJUSTMENT_YEN, MAX_ADJUSTMENT_YEN) },
        { max: 10 },
      ),
      "gradedAt?": pastInstant,
      "reprice?": "boolean",
      "revision?": revision,
      "expectedTotalYen?": yen,
    },
    reply: capture,
  }),
  delete: route({
    method: "DELETE",
    path: "/captures/:id/purchase",
    roles: ADMINS,
    summary: "Delete a purchase, which returns the capture to received. confirm is the capture's code",
    query: typedConfirmation,
    reply: capture,
  }),
};

export const purchaseRefusals = refusals({
  unknown_rank: {
    status: 422,
    field: "rankId",
    en: "Choose one of the active ranks",
    ja: "有効なランクを選んでください",
  },
  unknown_part: {
    status: 422,
    en: "A part is retired or belongs to another species",
    ja: "使用停止の部位か、ほかの獣種の部位が含まれています",
  },
  repeated_part: { status: 422, en: "A part is listed twice", ja: "同じ部位が2回入力されています" },
  whole_carcass_alone: {
    status: 422,
    en: "A whole carcass cannot be bought together with parts",
    ja: "一頭買いとほかの部位は同時に買い取れません",
  },
  missing_price: {
    status: 422,
    en: "Rank {rank} has no price for {part} on the reception date. An administrator can add one",
    ja: "受入日の単価表に、ランク「{rank}」の「{part}」の単価がありません。管理者が単価を設定してください",
  },
  no_tax_rate: { status: 422, en: "No tax rate covers the reception date", ja: "受入日に適用される税率がありません" },
  negative_subtotal: { status: 422, en: "The deductions are more than the price", ja: "減額が買取金額を超えています" },
  amount_too_large: {
    status: 422,
    en: "The total is over {limit}. Check the weights",
    ja: "合計が {limit} を超えています。重量を確認してください",
  },
  total_changed: {
    status: 409,
    en: "The total is now {total}. Check it and save again",
    ja: "合計が {total} に変わりました。確認してもう一度保存してください",
  },
});
