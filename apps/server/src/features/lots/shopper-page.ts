import type { PublicLot } from "@game-meat/contract/lots";
import { METHOD_NAMES, speciesName } from "@game-meat/domain/animals";
import { formatDay } from "@game-meat/domain/calendar";
import { type Content, html, trusted } from "@game-meat/domain/print/html";
import { facts } from "@game-meat/domain/print/paper";
import { publicLotPath } from "@game-meat/domain/scans";
import type { Language } from "@game-meat/domain/wording";
import type { FastifyInstance } from "fastify";
import { languageOf, refusalOf } from "../../http/errors";
import type { Services } from "../../services";
import { loadPublicLot } from "./public-lot";

const WORDS = {
  ja: {
    recalled: "この商品は回収の対象です。食べずに、下記の加工者へご連絡ください。",
    petFood: "ペット用です。人の食用にはできません。",
    number: "ロット番号",
    producedOn: "加工日",
    expiresOn: "期限",
    capturedOn: "捕獲日",
    area: "捕獲地域",
    method: "捕獲方法",
    processor: "加工者",
    missing: "このラベルの商品は見つかりません",
    other: { language: "en", name: "English" },
  },
  en: {
    recalled: "This product has been recalled. Do not eat it, and contact the processor below.",
    petFood: "Pet food. Not for people.",
    number: "Lot",
    producedOn: "Processed",
    expiresOn: "Use by",
    capturedOn: "Captured",
    area: "Area",
    method: "Method",
    processor: "Processor",
    missing: "No product has this label",
    other: { language: "ja", name: "日本語" },
  },
};

const STYLES = `
body { max-width: 32rem; margin: 0 auto; padding: 1.25rem; font: 17px/1.5 system-ui, sans-serif; color: #1c2420; background: #faf7f0; overflow-wrap: anywhere; }
h1 { color: #1f5138; } h2 { margin: 2rem 0 0; font-size: 1.1rem; border-bottom: 2px solid; } a { color: #1f5138; }
table { width: 100%; border-collapse: collapse; } th, td { padding: 0.6rem 0; border-bottom: 1px solid #ddd8ca; }
th { text-align: left; font-weight: 400; color: #59625b; } td { text-align: right; }
[role=alert] { padding: 1rem; font-weight: 700; color: #fff; background: #b3361b; }`;

const page = (title: string, language: Language, body?: Content) =>
  html`<!doctype html><html lang="${language}"><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex"><title>${title}</title><style>${trusted(STYLES)}</style>
  <main><h1>${title}</h1>${body}<p><a href="?lang=${WORDS[language].other.language}">${WORDS[language].other.name}</a></p></main></html>`
    .text;

function lotPage(lot: PublicLot, language: Language) {
  const t = WORDS[language];
  const { name, address, phone } = lot.processor;
  const given = (rows: [string, string | null][]) => facts(rows.filter(([, value]) => value));
  return page(lot.productName, language, [
    lot.recalled && html`<p role="alert">${t.recalled}</p>`,
    lot.use === "petFood" && html`<p><b>${t.petFood}</b></p>`,
    given([
      [t.number, lot.number],
      [t.producedOn, formatDay(lot.producedOn, language)],
      [t.expiresOn, lot.expiresOn && formatDay(lot.expiresOn, language)],
    ]),
    lot.animals.map(
      (animal) => html`<h2>${speciesName(animal, language)}</h2>
        ${given([
          [t.capturedOn, formatDay(animal.capturedOn, language)],
          [t.area, animal.municipality],
          [t.method, METHOD_NAMES[animal.method][language]],
        ])}`,
    ),
    html`<h2>${t.processor}</h2><p><b>${name}</b><br>${address}<br>${phone}</p>`,
  ]);
}

/** The page that a label's QR code opens: a few kilobytes of HTML and no script, for a phone in a shop. */
export function serveShopperPage(server: FastifyInstance, { pool }: Services) {
  server.get<{ Params: { code: string }; Querystring: { lang?: string } }>(
    publicLotPath(":code"),
    async (request, reply) => {
      const { lang } = request.query;
      const language = lang === "ja" || lang === "en" ? lang : languageOf(request);
      // A recall must show at once.
      reply.type("text/html; charset=utf-8").header("cache-control", "no-store");
      try {
        return lotPage(await loadPublicLot(pool, request.params.code), language);
      } catch (error) {
        if (refusalOf(error)?.code !== "not_found") throw error;
        return reply.code(404).send(page(WORDS[language].missing, language));
      }
    },
  );
}
