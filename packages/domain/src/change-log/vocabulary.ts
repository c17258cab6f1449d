// How the change log words each table and column. A test holds this to the database's own catalogue.
import { AGE_CLASS_NAMES, MEAT_USE_NAMES, METHOD_NAMES, SEX_NAMES, SPECIES_NAMES, STATUS_NAMES } from "../animals";
import { ROLE_NAMES } from "../roles";
import type { Wording } from "../wording";

export type Kind =
  | "text"
  | "grams"
  | "yen"
  | "percent"
  | "day"
  | "instant"
  | "flag"
  | "record"
  | "count"
  | "adjustments"
  | Record<string, Wording>;

export interface TableWords extends Wording {
  /** The columns that say which record it is. */
  namedBy: string[];
}

const table = (en: string, ja: string, ...namedBy: string[]): TableWords => ({ en, ja, namedBy });
const column = (en: string, ja: string, kind: Kind = "text") => ({ en, ja, kind });

export const TABLES: Record<string, TableWords> = {
  organizations: table("the organization", "施設情報"),
  users: table("the account", "アカウント", "display_name"),
  ranks: table("the rank", "ランク", "name"),
  part_types: table("the part", "部位", "species", "name"),
  price_versions: table("the price version", "単価表", "effective_from"),
  unit_prices: table("the price", "単価", "rank_id", "part_type_id"),
  tax_rates: table("the tax rate", "消費税率", "use", "effective_from"),
  tax_proposal_answers: table("the answer to the proposed tax rate", "税率変更案への回答", "starts_on"),
  captures: table("the capture", "捕獲", "code"),
  photos: table("a photo", "写真"),
  receptions: table("the reception", "受入", "capture_id"),
  purchases: table("the purchase", "買取", "capture_id"),
  part_weights: table("the purchased part", "買取部位", "capture_id", "part_type_id"),
  butcherings: table("the butchering", "解体", "capture_id"),
  lots: table("the lot", "ロット", "number"),
  lot_sources: table("the lot's source", "ロットの原料", "lot_id", "capture_id"),
};

/** A column's name means the same in every table. */
export const COLUMNS: Record<string, Wording & { kind: Kind }> = {
  name: column("Name", "名前"),
  address: column("Address", "住所"),
  phone: column("Phone", "電話番号"),
  email: column("E-mail", "メールアドレス"),
  invoice_reg_no: column("Registration number", "登録番号"),
  language: column("Language of documents", "書類の言語", {
    ja: { en: "Japanese", ja: "日本語" },
    en: { en: "English", ja: "英語" },
  }),
  contract_active: column("Contract active", "契約が有効", "flag"),
  role: column("Role", "権限", ROLE_NAMES),
  display_name: column("Name", "氏名"),
  kana: column("Reading", "ふりがな"),
  login_id: column("Login ID", "ログインID"),
  registered_from: column("Registered from", "登録日", "day"),
  registered_to: column("Registered until", "登録の終了日", "day"),
  active: column("In use", "使用中", "flag"),

  criteria: column("Criteria", "基準"),
  use: column("Use", "用途", MEAT_USE_NAMES),
  sort_order: column("Place in the list", "並び順"),
  whole_carcass: column("Whole carcass", "一頭買い", "flag"),
  effective_from: column("Effective from", "適用開始日", "day"),
  starts_on: column("Effective from", "適用開始日", "day"),
  answer: column("Answer", "回答", {
    accepted: { en: "Accepted", ja: "適用する" },
    dismissed: { en: "Dismissed", ja: "適用しない" },
  }),
  rank_id: column("Rank", "ランク", "record"),
  part_type_id: column("Part", "部位", "record"),
  yen_per_kg: column("Price per kg", "単価（1 kg）", "yen"),
  percent: column("Rate", "税率", "percent"),

  code: column("Code", "個体番号"),
  capture_id: column("Animal", "個体", "record"),
  species: column("Species", "獣種", SPECIES_NAMES),
  species_other: column("Kind of animal", "動物の種類"),
  captured_at: column("Captured at", "捕獲日時", "instant"),
  place_name: column("Place name", "場所の名前"),
  lat: column("Latitude", "緯度"),
  lng: column("Longitude", "経度"),
  method: column("Method", "方法", METHOD_NAMES),
  sex: column("Sex", "性別", SEX_NAMES),
  age_class: column("Age class", "年齢区分", AGE_CLASS_NAMES),
  estimated_grams: column("Estimated weight", "推定体重", "grams"),
  notes: column("Notes", "メモ"),
  photo_ids: column("Photos", "写真の枚数", "count"),
  status: column("Status", "状態", STATUS_NAMES),

  received_at: column("Received at", "受入日時", "instant"),
  carcass_grams: column("Carcass weight", "と体重量", "grams"),
  temp_note: column("Temperature note", "温度メモ"),
  price_version_id: column("Prices from", "適用した単価表", "record"),
  adjustments: column("Bonuses and deductions", "加算・減額", "adjustments"),
  purchased_grams: column("Purchased weight", "買取重量", "grams"),
  subtotal_yen: column("Subtotal", "小計", "yen"),
  tax_percent: column("Tax rate", "税率", "percent"),
  tax_yen: column("Tax", "消費税", "yen"),
  total_yen: column("Total", "合計", "yen"),
  graded_at: column("Graded at", "格付け日時", "instant"),
  grams: column("Weight", "重量", "grams"),
  line_yen: column("Amount", "金額", "yen"),

  meat_grams: column("Butchered weight", "精肉重量", "grams"),
  loss_grams: column("Loss", "ロス", "grams"),
  done_at: column("Butchered at", "解体日時", "instant"),
  number: column("Number", "番号"),
  lot_id: column("Lot", "ロット", "record"),
  product_name: column("Product", "商品名"),
  produced_on: column("Produced on", "加工日", "day"),
};

/** Bookkeeping, copies of what another column says, and who did it, which the sentence already tells. */
export const isUnspoken = (name: string) =>
  name.endsWith("_by") ||
  [
    "id",
    "org_id",
    "hunter_id",
    "revision",
    "created_at",
    "updated_at",
    "saved_order",
    "version_id",
    "purchase_id",
    "received_on",
    "file_key",
  ].includes(name);
