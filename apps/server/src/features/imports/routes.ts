import { Readable } from "node:stream";
import { importRefusals, importsApi } from "@game-meat/contract/imports";
import type { PriceList } from "@game-meat/contract/prices";
import { japanDay } from "@game-meat/domain/calendar";
import type { ActorDatabase } from "../../db/database";
import { implement } from "../../http/handlers";
import { pdfDownload } from "../../pdf/render";
import { createInvite, showInvite } from "../auth/invites";
import type { Cell } from "../exports/sheet";
import { sheetDownload } from "../exports/spreadsheet";
import { loadOrganization } from "../organization/queries";
import { priceListJson } from "../prices/queries";
import { byReading } from "../users/queries";
import { matchAccounts, saveHunters } from "./accounts";
import { HEADINGS, readHunters } from "./hunters";
import { inviteSheets } from "./invite-sheets";
import { priceGrid, readPrices } from "./prices";

const MAX_INVITES = 1000;

const todaysPrices = (db: ActorDatabase) => db.load<PriceList>(priceListJson(japanDay(Date.now())));

const template = (name: string, rows: Cell[][]) => sheetDownload(name, "xlsx", Readable.from([rows]));

export const importRoutes = implement(importsApi, {
  async hunters({ query: { commit }, body, db, language }) {
    await db.verify();
    const list = await readHunters(body, language);
    const { rows, errors } = list;
    if (!commit) {
      // A transaction would store its result, the whole list of people, with the idempotency key.
      await db.rehearsal((tx) => matchAccounts(tx, list));
      return { rows, errors };
    }
    return db.transaction(async (tx) => {
      // Two imports of one list take turns, so that the second finds the first one's people.
      await tx`select pg_advisory_xact_lock(hashtextextended(actor_org()::text, 1))`;
      await matchAccounts(tx, list);
      if (errors.length > 0) throw importRefusals.import_has_errors({ errors });
      await saveHunters(tx, rows);
      return { rows, errors };
    });
  },

  async huntersTemplate({ db, language }) {
    await db.verify();
    return template("hunters", [Object.values(HEADINGS).map(([ja = "", en = ""]) => ({ ja, en })[language])]);
  },

  prices: async ({ body, db, language }) => readPrices(body, await todaysPrices(db), language),

  pricesTemplate: async ({ db, language }) => template("prices", priceGrid(await todaysPrices(db), language)),

  async inviteSheets({ db, services }) {
    const invited = await db.transaction(async (tx) => {
      const hunters = await tx<{ id: string; displayName: string; loginId: string }[]>`
        select u.id, u.display_name, u.login_id from users u
        where u.role = 'hunter' and u.active and not has_password(u.id) order by ${byReading()} limit ${MAX_INVITES}`;
      if (hunters.length === 0) throw importRefusals.nobody_to_invite();
      return Promise.all(
        hunters.map(async ({ id, ...hunter }) => ({ ...hunter, invite: await createInvite(tx, services.derive, id) })),
      );
    });
    return pdfDownload(
      inviteSheets(
        invited.map(({ invite, ...hunter }) => ({ ...hunter, ...showInvite(services, invite) })),
        await loadOrganization(db),
      ),
    );
  },
});
