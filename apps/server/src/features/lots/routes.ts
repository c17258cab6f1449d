import { type Lot, lotRefusals, lotsApi } from "@game-meat/contract/lots";
import { shipmentRefusals } from "@game-meat/contract/shipments";
import { LABEL_NEEDS } from "@game-meat/domain/lots";
import { publicLotPath } from "@game-meat/domain/scans";
import { formatKg } from "@game-meat/domain/units";
import { keysOf, listed } from "@game-meat/domain/wording";
import { requireRevision } from "../../db/revisions";
import { implement } from "../../http/handlers";
import { pdfDownload } from "../../pdf/render";
import { blockedBy, requireConfirmation } from "../captures/deletion";
import { lockCaptures } from "../captures/queries";
import { loadOrganization } from "../organization/queries";
import { lotLabels } from "./labels";
import { loadPublicLot } from "./public-lot";
import { lockLot, lotJson, lotPageJson } from "./queries";
import { animalsOf, correctLot, createLot } from "./store";

const ADDRESS = { en: "the organization's address", ja: "施設の所在地" };

export const lotRoutes = implement(lotsApi, {
  list: ({ query, db }) => db.read(lotPageJson(query)),

  get: ({ params, db }) => db.read(lotJson(params.id)),

  create: ({ body, db }) =>
    db.transaction(async (tx) => {
      await lockCaptures(tx, animalsOf([body]));
      return createLot(tx, body);
    }),

  createMany: ({ body: { lots }, db }) =>
    db.transaction(async (tx) => {
      await lockCaptures(tx, animalsOf(lots));
      const items: Lot[] = [];
      for (const lot of lots) items.push(await createLot(tx, lot));
      return { items, nextCursor: null };
    }),

  correct: ({ params: { id }, body: { revision, ...fields }, db }) =>
    db.transaction(async (tx) => {
      const lot = await lockLot(tx, id);
      requireRevision(lot, revision);
      await lockCaptures(tx, [...animalsOf([fields]), ...lot.sources.map(({ capture }) => capture.id)]);
      return correctLot(tx, id, fields);
    }),

  delete: ({ params: { id }, query, db }) =>
    db.transaction(async (tx) => {
      const { number, shipments, sources } = await lockLot(tx, id);
      requireConfirmation(query.confirm, number);
      if (shipments.length > 0)
        throw blockedBy(
          shipments.map(({ buyerName }) => ({ en: `the shipment to ${buyerName}`, ja: `${buyerName}への出荷` })),
        );
      await lockCaptures(
        tx,
        sources.map(({ capture }) => capture.id),
      );
      await tx`delete from lots where id = ${id}`;
    }),

  async labels({ params, query: { paper, count = paper === "a4" ? 8 : 1, grams }, db, services }) {
    const [lot, { address, language }] = await Promise.all([db.load<Lot>(lotJson(params.id)), loadOrganization(db)]);
    if (lot.stopped) throw shipmentRefusals.lot_stopped();
    if (grams && grams > lot.grams) throw lotRefusals.pack_heavier_than_lot({ weight: formatKg(lot.grams) });
    const { process, expiresOn, storage } = lot;
    const missing = [
      ...keysOf(LABEL_NEEDS).flatMap((need) => (lot[need] ? [] : [LABEL_NEEDS[need]])),
      ...(address ? [] : [ADDRESS]),
    ];
    if (missing.length > 0 || !process || !expiresOn || !storage)
      throw lotRefusals.label_incomplete({ missing: listed(missing) });

    const { animals, processor } = await loadPublicLot(services.pool, lot.publicCode);
    const url = services.settings.publicUrl + publicLotPath(lot.publicCode);
    return pdfDownload(
      lotLabels(
        { ...lot, process, expiresOn, storage, grams: grams ?? lot.grams, animals, processor, url },
        paper,
        count,
        language,
      ),
    );
  },

  forShoppers: ({ params, services }) => loadPublicLot(services.pool, params.publicCode),
});
