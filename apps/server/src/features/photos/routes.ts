import { photosApi } from "@game-meat/contract/photos";
import { jsonRows } from "../../db/json";
import { sql } from "../../db/sql";
import { fileLink } from "../../files/links";
import { storeFile } from "../../files/store";
import { implement } from "../../http/handlers";
import { shrinkPhoto } from "./shrink";

export const photoRoutes = implement(photosApi, {
  async upload({ params, body, actor, db, services }) {
    await db.verify();
    const key = await storeFile(services.files, actor.orgId, "jpg", await shrinkPhoto(body));
    await db.transaction(
      async (tx) =>
        void (await tx`insert into photos (id, file_key) values (${params.id}, ${key}) on conflict do nothing`),
    );
  },

  async ofCapture({ params, db, services }) {
    const photos = await db.load<{ id: string; key: string }[]>(sql`
      select ${jsonRows(sql`select p.id, p.file_key as key from photos p where p.id = any (c.photo_ids) order by array_position(c.photo_ids, p.id)`)}
      from captures c where c.id = ${params.id}`);
    return { items: photos.map(({ id, key }) => ({ id, url: fileLink(services.derive, key) })), nextCursor: null };
  },
});
