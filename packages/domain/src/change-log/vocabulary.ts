// How the change log words each table and column. A test holds this to the database's own catalogue.
import {
  AGE_CLASS_NAMES,
  MEAT_USE_NAMES,
  METHOD_NAMES,
  PURPOSE_NAMES,
  SEX_NAMES,
  SPECIES_NAMES,
  STATUS_NAMES,
} from "../animals";
import { DOCUMENT_NAMES } from "../documents/content";
import { PROCESS_NAMES, STORAGE_NAMES } from "../lots";
import { PAYMENT_METHOD_NAMES } from "../payments";
import { ROLE_NAMES } from "../roles";
import { CONDITION_NAMES, INSPECTION_NAMES, RESTRICTION_NAMES, RESULT_NAMES, TEST_NAMES } from "../safety";
import type { Wording } from "../wording";
import { ACCOUNT_TYPE_NAMES } from "../zengin";

type Kind =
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
  | "degrees"
  | "coordinate"
  | "list"
  | "hygiene"
  | Record<string, Wording>;

interface TableWords extends Wording {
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
  butchered_parts: table("the butchered part", "解体部位", "capture_id", "part_type_id"),
  restrictions: table("the safety measure", "衛生上の措置", "capture_id", "kind"),
  shipments: table("the shipment", "出荷", "lot_id", "buyer_name"),
  payments: table("the payment", "支払い", "hunter_id", "paid_on"),
  bank_accounts: table("the bank account", "振込口座", "hunter_id"),
  transfer_files: table("the transfer file", "振込ファイル", "month"),
  documents: table("the document", "書類", "number"),
  document_items: table("the document's delivery", "書類の対象個体", "document_id", "capture_id"),
  receipt_lines: table("the receipt's line", "領収書の明細", "document_id", "capture_id"),
  lots: table("the lot", "ロット", "number"),
  lot_sources: table("the lot's source", "ロットの原料", "lot_id", "capture_id"),
};

/** What tells most about a new or deleted record with many values. The rest wait until they are asked for. */
export const MAIN_COLUMNS = [
  ...["role", "hunter_id", "species", "captured_at", "place_name", "carcass_grams", "rank_id", "total_yen"],
  ...["meat_grams", "product_name", "grams", "type", "reason", "yen", "line_yen", "holder"],
];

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
  lat: column("Latitude", "緯度", "coordinate"),
  lng: column("Longitude", "経度", "coordinate"),
  method: column("Method", "方法", { ...METHOD_NAMES, ...PAYMENT_METHOD_NAMES }),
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
  used_grams: column("Used in lots", "ロットに使用", "grams"),
  condemned_grams: column("Condemned", "廃棄量", "grams"),
  process: column("Process", "加工方法", PROCESS_NAMES),
  expires_on: column("Expiry date", "期限", "day"),
  storage: column("Storage", "保存方法", STORAGE_NAMES),
  metal_detected: column("Metal detection done", "金属探知済み", "flag"),
  shipped_grams: column("Shipped", "出荷量", "grams"),
  buyer_name: column("Buyer", "出荷先"),
  buyer_contact: column("Contact", "連絡先"),
  shipped_on: column("Shipped on", "出荷日", "day"),

  hunter_id: column("Hunter", "捕獲者", "record"),
  yen: column("Amount", "金額", "yen"),
  paid_on: column("Paid on", "支払日", "day"),
  capture_ids: column("Deliveries named", "指定した搬入の数", "count"),
  note: column("Note", "メモ"),
  bank_code: column("Bank code", "金融機関コード"),
  bank_name: column("Bank", "金融機関名"),
  branch_code: column("Branch code", "支店コード"),
  branch_name: column("Branch", "支店名"),
  account_type: column("Account type", "預金種目", ACCOUNT_TYPE_NAMES),
  account_number: column("Account number", "口座番号"),
  holder: column("Account holder", "口座名義"),
  client_code: column("Client code", "委託者コード"),
  month: column("Month", "対象月"),
  pay_on: column("Transfer date", "振込指定日", "day"),
  state: column("State", "状態", {
    live: { en: "In force", ja: "有効" },
    superseded: { en: "Superseded", ja: "差し替え済み" },
    deleted: { en: "Deleted", ja: "削除済み" },
    open: { en: "Not yet paid", ja: "未処理" },
    paid: { en: "Paid", ja: "振込済み" },
    cancelled: { en: "Cancelled", ja: "取り消し" },
  }),
  type: column("Type", "種類", DOCUMENT_NAMES),
  document_id: column("Document", "書類", "record"),
  period_from: column("Period from", "対象期間の開始", "day"),
  period_to: column("Period to", "対象期間の終了", "day"),
  file_key: column("File stored", "ファイル保存済み", "flag"),
  outdated: column("Outdated", "要再発行", "flag"),
  supersedes: column("Replaces", "差し替え元", "record"),
  confirmation: column("Confirmed", "確認", {
    hunter: { en: "By the hunter", ja: "捕獲者が確認" },
    silence: { en: "By silence", ja: "期限の経過" },
  }),
  live: column("In force", "有効", "flag"),
  rounding_yen: column("Rounding", "端数調整", "yen"),

  municipalities: column("Municipalities", "市町村の一覧", "list"),
  municipality: column("Municipality", "市町村"),
  purpose: column("Purpose", "捕獲区分", PURPOSE_NAMES),
  mesh_code: column("Mesh code", "メッシュ番号"),
  hygiene: column("Hygiene record", "衛生記録", "hygiene"),
  condition: column("Safety status", "衛生上の状態", CONDITION_NAMES),
  tag_number: column("Tag", "タグ番号"),
  temperature_tenths: column("Temperature", "温度", "degrees"),
  inspection: column("Inspection", "受入時の確認", INSPECTION_NAMES),
  kind: column("Kind", "種類", RESTRICTION_NAMES),
  reason: column("Reason", "理由"),
  test: column("Test", "検査", TEST_NAMES),
  recall: column("Recall", "回収", "flag"),
  result: column("Result", "検査結果", RESULT_NAMES),
  closing_note: column("Note", "解除時のメモ"),
  closed_at: column("Closed at", "解除日時", "instant"),
};
