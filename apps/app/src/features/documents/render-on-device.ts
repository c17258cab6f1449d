import { documentsApi } from "@game-meat/contract/documents";
import { call } from "../../api/client";
import { files } from "../../platform/files";

export const renderOnDevice = files.renderA4 !== null;

/** Makes and uploads the PDFs of what was just issued. If that fails at any point, the server makes them instead. */
export async function uploadRendered(issued: { id: string; others: { id: string }[] }) {
  const { renderA4 } = files;
  if (!renderA4) return;
  await Promise.allSettled(
    [issued, ...issued.others].map(async ({ id }) => {
      const { html } = await call(documentsApi.html, { params: { id } });
      await call(documentsApi.attach, { params: { id }, body: await renderA4(html) });
    }),
  );
}
