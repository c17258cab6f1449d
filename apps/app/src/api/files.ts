import type { InputOf, Route } from "@game-meat/contract/core/route";
import { perform } from "../forms/perform";
import { files } from "../platform/files";
import type { Download } from "./http";

/** Fetches a file and hands it to the person, or says why it cannot be had. */
export const fetchFile = <R extends Route & { download: string }>(
  route: R,
  input: InputOf<R>,
  use: "save" | "print" | "mail" = "save",
) => perform(route, input, { onDone: (download) => files[use](download as Download) });
