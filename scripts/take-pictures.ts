// Takes the guide's and the README's pictures from the demo, in both languages.
import { mkdirSync, rmSync } from "node:fs";
import { api } from "@game-meat/contract/api";
import { ROLE_NAMES } from "@game-meat/domain/roles";
import { chromium } from "@playwright/test";
import sharp from "sharp";
import { launchOptions } from "../testing/chromium";
import { clientOf } from "../testing/client";
import { startProduct } from "../testing/product";

const GUIDE = "apps/app/public/guide";
const PHONE = { viewport: { width: 390, height: 700 }, deviceScaleFactor: 1.5, hasTouch: true };
const DESKTOP = { viewport: { width: 1280, height: 800 } };

/** Each role's pictures: the screen's address, and what to do on it first. */
async function scenesOf(url) {
  const [hunter, admin] = await Promise.all(
    ["hunter", "admin"].map(async (role) =>
      clientOf(url, (await clientOf(url)(api.demo.signIn, { body: { role } })).accessToken),
    ),
  );
  const animal = async (query, call = hunter) => `captures/${(await call(api.captures.list, { query })).items[0].id}`;
  const [registered, graded] = [await animal({ status: "registered" }), await animal({ status: "graded" })];
  const lot = (await admin(api.lots.list)).items.find(({ grams, onHandGrams }) => onHandGrams < grams);
  return {
    hunter: {
      home: [""],
      capture: ["captures/new"],
      offline: ["captures/new", (page) => page.context().setOffline(true)],
      code: [registered],
      price: [graded],
      history: ["history"],
    },
    staff: {
      queues: [""],
      reception: [`${registered}/reception`, (page) => page.locator("input[inputmode=decimal]").first().fill("42.5")],
      grading: [`${graded}/grading`],
      butchering: [`${graded}/butchering`],
      lot: [`lots/${lot.id}`],
      hold: [await animal({ condition: "held" }, admin)],
      documents: ["documents/new"],
    },
    admin: {
      organization: ["organization"],
      hunters: ["hunters"],
      prices: ["prices/edit"],
      close: ["month-close"],
      recall: [`recalls/${lot.id}`],
      analysis: ["analysis"],
    },
  };
}

/** A phone beside a desktop, on the app's paper colour. */
async function cover(language) {
  const framed = (name) =>
    sharp(`${GUIDE}/${language}/${name}.webp`)
      .resize({ height: 700 })
      .extend({ top: 1, right: 1, bottom: 1, left: 1, background: "#59625B" })
      .png()
      .toBuffer();
  await sharp({ create: { width: 1586, height: 750, channels: 3, background: "#FAF7F0" } })
    .composite([
      { input: await framed("price"), left: 24, top: 24 },
      { input: await framed("close"), left: 440, top: 24 },
    ])
    .webp()
    .toFile(`docs/cover.${language}.webp`);
}

const product = await startProduct({ command: "demo" });
const browser = await chromium.launch(launchOptions());
try {
  const scenes = await scenesOf(product.url);
  rmSync(GUIDE, { recursive: true, force: true });
  for (const language of ["ja", "en"]) {
    mkdirSync(`${GUIDE}/${language}`, { recursive: true });
    for (const [role, pictures] of Object.entries(scenes)) {
      const view = role === "admin" ? DESKTOP : PHONE;
      const page = await browser.newPage({ ...view, baseURL: product.url, locale: language, serviceWorkers: "block" });
      await page.goto("/");
      await page.getByRole("button", { name: new RegExp(`^${ROLE_NAMES[role][language]}`) }).click();
      await page.locator("input[type=password]").waitFor({ state: "hidden" });
      for (const [name, [path, prepare]] of Object.entries(pictures)) {
        await page.goto(`/${path}`, { waitUntil: "networkidle" });
        await prepare?.(page);
        await page.waitForTimeout(300);
        await sharp(await page.screenshot())
          .webp({ quality: 70 })
          .toFile(`${GUIDE}/${language}/${name}.webp`);
        await page.context().setOffline(false);
      }
      await page.close();
    }
    await cover(language);
  }
} finally {
  await browser.close();
  await product.stop();
}
