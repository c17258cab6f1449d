import { speciesName } from "../animals";
import { formatDay } from "../calendar";
import { formatCode } from "../codes";
import { PAYMENT_METHOD_NAMES } from "../payments";
import { type Content, html } from "../print/html";
import { printable, table } from "../print/paper";
import { STANDARD_TAX_PERCENT } from "../tax";
import { formatKg, formatYen, groupDigits, sum } from "../units";
import type { Language } from "../wording";
import { type Delivery, type DocumentContent, documentName, type Party, type RateTotal, roundingsOf } from "./content";
import { DOCUMENT_WORDS } from "./words";

const STYLES = `
h1 { margin-bottom: 1mm; }
.subtitle { margin-bottom: 4mm; text-align: center; }
.addressee { margin-bottom: 1.5mm; border-bottom: 1px solid #111; font-size: 13pt; font-weight: 700; }
.amount { display: flex; justify-content: space-between; align-items: center; width: 105mm; margin: 3mm 0 5mm; padding: 2mm 4mm; border: 1.5px solid #111; font-weight: 700; }
.totals { width: 120mm; margin: 5mm 0 4mm 60mm; }`;

const slashed = (day: string) => day.replace(/-/g, "/");
const isReduced = ({ taxPercent }: Delivery) => taxPercent < STANDARD_TAX_PERCENT;
const bold = (content: Content) => html`<span class="strong">${content}</span>`;

function heading(content: DocumentContent) {
  const { type, language, buyer, seller, number, issuedOn, period } = content;
  const t = DOCUMENT_WORDS[language];
  const details = (party: Party, role: string) => html`
    <div>${party.address}</div>${party.phone && html`<div>TEL ${party.phone}</div>`}
    ${(party.invoiceRegNo || type === "invoice") && html`<div>${role} ${t.registration} ${party.invoiceRegNo ?? t.unregistered}</div>`}`;
  // The seller hands over goods and acknowledges money; the buyer writes the rest.
  const fromSeller = type === "delivery" || type === "receipt";
  const [sellerBlock, buyerBlock] = [details(seller, t.seller), details(buyer, t.buyer)];
  return html`<div class="columns">
    <div><div class="addressee">${fromSeller ? t.toBuyer(buyer.name) : t.toSeller(seller.name)}</div>${fromSeller ? buyerBlock : sellerBlock}</div>
    <div class="figure">
      <div>${t.number} ${number ?? bold(t.preview)}</div>
      <div>${t.issuedOn} ${formatDay(issuedOn, language)}</div>
      ${period && html`<div>${t.period} ${formatDay(period.from, language)} – ${formatDay(period.to, language)}</div>`}
      <div class="strong" style="margin-top:3mm;font-size:11pt">${(fromSeller ? seller : buyer).name}</div>${fromSeller ? sellerBlock : buyerBlock}
    </div>
  </div>`;
}

function items({ type, language, deliveries }: DocumentContent) {
  const t = DOCUMENT_WORDS[language];
  const cells = (...titles: [title: string, width: number, figure?: true][]) =>
    titles.map(([title, width, figure], at) => ({ title, width, figure, cell: (row: Content[]) => row[at] }));
  // With two reduced rates on one page, the mark alone would not say which.
  const mixed = new Set(deliveries.filter(isReduced).map(({ taxPercent }) => taxPercent)).size > 1;
  const mark = (delivery: Delivery) => (isReduced(delivery) ? ` ※${mixed ? ` ${delivery.taxPercent}%` : ""}` : "");
  const lead = ({ receivedOn, code }: Delivery) => [
    slashed(receivedOn),
    html`<span class="small">${formatCode(code)}</span>`,
  ];

  if (type === "receipt")
    return table(
      cells([t.date, 14], [t.animal, 19], [t.item, 35], [t.ownTotal, 16, true], [t.paid, 16, true]),
      deliveries.map((each) => [
        ...lead(each),
        `${speciesName(each, language)} ${each.rankName}${mark(each)}`,
        formatYen(each.totalYen),
        formatYen(each.paidYen ?? 0),
      ]),
    );

  const rows = deliveries.flatMap((each) => {
    const animal = `${speciesName(each, language)} ${each.rankName}`;
    const lines: Content[][] = [
      ...each.parts.map(({ name, grams, yenPerKg, lineYen }) => [
        `${animal} ${name}${mark(each)}`,
        formatKg(grams),
        groupDigits(yenPerKg),
        formatYen(lineYen),
      ]),
      ...each.adjustments.map(({ label, yen }) => [label + mark(each), "", "", formatYen(yen)]),
    ];
    // An invoice may show tax only as rounded once per rate.
    if (type !== "invoice")
      lines.push(
        [t.ownTax(each.taxPercent), "", "", formatYen(each.taxYen)],
        [bold(t.ownTotal), "", "", bold(formatYen(each.totalYen))],
      );
    const carcass = type === "delivery" && html`<span class="small">${t.carcass} ${formatKg(each.carcassGrams)}</span>`;
    return lines.map((line, at) => [...(at === 0 ? lead(each) : ["", at === 1 && carcass]), ...line]);
  });
  return table(
    cells(
      [t.date, 13],
      [t.animal, 18],
      [t.item, 32],
      [t.weight, 12, true],
      [t.unitPrice, 11, true],
      [t.lineAmount, 14, true],
    ),
    rows,
  );
}

export function taxTable(taxes: readonly RateTotal[], language: Language, widthMm?: number) {
  const t = DOCUMENT_WORDS[language];
  const all = {
    subtotalYen: sum(taxes.map(({ subtotalYen }) => subtotalYen)),
    taxYen: sum(taxes.map(({ taxYen }) => taxYen)),
  };
  type Row = Omit<RateTotal, "ratePercent"> & { ratePercent?: number };
  const figure = (title: string, yenOf: (row: Row) => number) => ({
    title,
    width: 25,
    figure: true,
    cell: (row: Row) => (row === all ? bold(formatYen(yenOf(row))) : formatYen(yenOf(row))),
  });
  return table<Row>(
    [
      {
        title: t.rate,
        width: 25,
        cell: ({ ratePercent }) => (ratePercent === undefined ? bold(t.total) : t.atRate(ratePercent)),
      },
      figure(t.subtotal, (row) => row.subtotalYen),
      figure(t.tax, (row) => row.taxYen),
      figure(t.withTax, (row) => row.subtotalYen + row.taxYen),
    ],
    [...taxes, all],
    widthMm,
  );
}

function notes({ type, language, deliveries, deductible = [], payments = [], confirmBy, supersedes }: DocumentContent) {
  const t = DOCUMENT_WORDS[language];
  const roundings = type === "invoice" ? roundingsOf(deliveries) : [];
  return [
    deliveries.some(isReduced) && t.reduced,
    roundings.length > 0 && `${t.deliveriesTotal}: ${formatYen(sum(deliveries.map(({ totalYen }) => totalYen)))}`,
    ...roundings.map(({ ratePercent, yen }) => `${t.rounding(ratePercent)}: ${formatYen(yen)}`),
    ...payments.map(
      ({ paidOn, method, yen }) =>
        `${t.paidOn} ${formatDay(paidOn, language)} · ${PAYMENT_METHOD_NAMES[method][language]} · ${formatYen(yen)}`,
    ),
    ...deductible.map(({ percent, taxYen, deductibleYen }) =>
      t.deductible(percent, formatYen(taxYen), formatYen(deductibleYen)),
    ),
    confirmBy && t.confirmation(formatDay(confirmBy, language)),
    supersedes && bold(t.supersedes(supersedes)),
  ].map((note) => note && html`<p>${note}</p>`);
}

/** The one template of the four documents, for a phone and the server alike. */
export function documentPage(content: DocumentContent) {
  const { type, language, seller, number, totalYen } = content;
  const t = DOCUMENT_WORDS[language];
  const qualified = seller.invoiceRegNo !== null;
  const name = documentName({ type, qualified })[language];
  const body = html`
    <h1>${name}</h1><div class="subtitle">${type === "invoice" && (qualified ? t.qualified : t.buyerMade)}</div>
    ${heading(content)}
    <p style="margin-top:4mm">${t.lead[type]}</p>
    <div class="amount"><span>${t.amount[type]}</span><span style="font-size:17pt">${formatYen(totalYen)}</span></div>
    ${items(content)}
    <div class="whole"><div class="totals">${taxTable(content.taxes, language, 120)}</div>${notes(content)}</div>`;
  return printable(number ? `${number} ${name}` : name, language, body, { styles: STYLES });
}
