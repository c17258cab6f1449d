import type { CaptureSummary } from "@game-meat/contract/capture-record";
import type { Lot } from "@game-meat/contract/lots";
import type { Organization } from "@game-meat/contract/organization";
import type { Recall } from "@game-meat/contract/safety";
import { STATUS_NAMES, speciesName } from "@game-meat/domain/animals";
import { formatDay, formatInstant, japanDay } from "@game-meat/domain/calendar";
import { formatCode } from "@game-meat/domain/codes";
import { html } from "@game-meat/domain/print/html";
import { type PrintColumn, printable, table } from "@game-meat/domain/print/paper";
import { CONDITION_NAMES } from "@game-meat/domain/safety";
import { formatKg } from "@game-meat/domain/units";

const WORDS = {
  ja: {
    title: "回収対象一覧",
    origins: "対象の個体",
    buyers: "連絡する出荷先",
    lots: "対象のロット",
    sameDay: "同じ日に解体した個体",
    none: "該当なし",
    buyer: "出荷先",
    contact: "連絡先",
    lot: "ロット",
    product: "商品名",
    shippedOn: "出荷日",
    shipped: "出荷量",
    onHand: "在庫",
    made: "製造量",
    code: "個体番号",
    tag: "タグ",
    species: "獣種",
    capturedOn: "捕獲日",
    status: "状態",
  },
  en: {
    title: "Recall list",
    origins: "Animals in question",
    buyers: "Buyers to contact",
    lots: "Affected lots",
    sameDay: "Butchered on the same day",
    none: "None",
    buyer: "Buyer",
    contact: "Contact",
    lot: "Lot",
    product: "Product",
    shippedOn: "Shipped on",
    shipped: "Shipped",
    onHand: "On hand",
    made: "Made",
    code: "Code",
    tag: "Tag",
    species: "Species",
    capturedOn: "Captured",
    status: "Status",
  },
};

export function recallList({ origins, lots, sameDay }: Recall, { name, language }: Organization) {
  const t = WORDS[language];
  const section = <Row>(title: string, columns: PrintColumn<Row>[], rows: Row[]) =>
    html`<h2>${title}</h2>${rows.length > 0 ? table(columns, rows) : html`<p>${t.none}</p>`}`;

  const animals = (title: string, rows: CaptureSummary[]) =>
    section<CaptureSummary>(
      title,
      [
        { title: t.code, width: 24, cell: ({ code }) => formatCode(code) },
        { title: t.tag, width: 10, cell: ({ reception }) => reception?.tagNumber },
        { title: t.species, width: 20, cell: (animal) => speciesName(animal, language) },
        { title: t.capturedOn, width: 22, cell: ({ capturedAt }) => formatDay(japanDay(capturedAt), language) },
        {
          title: t.status,
          width: 24,
          cell: ({ status, condition }) => (condition ? CONDITION_NAMES[condition] : STATUS_NAMES[status])[language],
        },
      ],
      rows,
    );

  const shipments = lots
    .flatMap((lot) => lot.shipments.map((shipment) => ({ ...shipment, lot })))
    .sort((a, b) => a.buyerName.localeCompare(b.buyerName, "ja"));
  return printable(t.title, language, [
    html`<h1>${t.title}</h1><p class="figure">${name} · ${formatInstant(new Date().toISOString(), language)}</p>`,
    animals(t.origins, origins),
    section<(typeof shipments)[number]>(
      t.buyers,
      [
        { title: t.buyer, width: 22, cell: ({ buyerName }) => buyerName },
        { title: t.contact, width: 25, cell: ({ buyerContact }) => buyerContact },
        { title: t.lot, width: 22, cell: ({ lot }) => html`${lot.number}<br>${lot.productName}` },
        { title: t.shippedOn, width: 18, cell: ({ shippedOn }) => formatDay(shippedOn, language) },
        { title: t.shipped, width: 13, figure: true, cell: ({ grams }) => formatKg(grams) },
      ],
      shipments,
    ),
    section<Lot>(
      t.lots,
      [
        { title: t.lot, width: 20, cell: ({ number }) => number },
        { title: t.product, width: 35, cell: ({ productName }) => productName },
        { title: t.made, width: 15, figure: true, cell: ({ grams }) => formatKg(grams) },
        { title: t.shipped, width: 15, figure: true, cell: ({ grams, onHandGrams }) => formatKg(grams - onHandGrams) },
        { title: t.onHand, width: 15, figure: true, cell: ({ onHandGrams }) => formatKg(onHandGrams) },
      ],
      lots,
    ),
    animals(t.sameDay, sameDay),
  ]);
}
