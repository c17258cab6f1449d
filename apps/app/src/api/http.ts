import type { ErrorBody } from "@game-meat/contract/core/refusal";
import { type InputOf, type ReplyOf, type Route, urlOf } from "@game-meat/contract/core/route";
import { commonText } from "../i18n/common-text";
import { currentLanguage } from "../i18n/language";
import { serverAddress } from "../platform/server-address";

const TIMEOUT_MS = 15_000;
/** Files take longer than records, above all on one bar of signal. */
const FILE_TIMEOUT_MS = 120_000;

/** A failed request. Its message is in the user's language, ready to show. Status 0 means that no answer came. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;
  readonly details: Record<string, unknown>;

  constructor(
    readonly status: number,
    { code, message, fields = {}, details = {} }: ErrorBody,
  ) {
    super(message);
    this.code = code;
    this.fields = fields;
    this.details = details;
  }

  /** The same request may succeed later, and may even have been carried out. */
  get passing() {
    return this.status === 0 || this.status >= 500;
  }
}

export interface Download {
  bytes: Uint8Array;
  fileName: string;
  mediaType: string;
}

export type Answer<R extends Route> = R extends { download: string } ? Download : ReplyOf<R>;

async function answerOf(route: Route, response: Response) {
  if (!route.download) return route.reply ? response.json() : undefined;
  const [, name = ""] = /filename\*=UTF-8''(.+)/.exec(response.headers.get("content-disposition") ?? "") ?? [];
  const mediaType = response.headers.get("content-type") ?? route.download;
  return { bytes: new Uint8Array(await response.arrayBuffer()), fileName: decodeURIComponent(name), mediaType };
}

/** One request, with no knowledge of the session. Screens use `call`. */
export async function send<R extends Route>(
  route: R,
  input: InputOf<R>,
  headers: Record<string, string> = {},
  server = serverAddress(),
): Promise<Answer<R>> {
  const { body } = input as { body?: unknown };
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), route.upload || route.download ? FILE_TIMEOUT_MS : TIMEOUT_MS);
  try {
    const response = await fetch(server + urlOf(route, input), {
      method: route.method,
      signal: timeout.signal,
      body: route.upload ? (body as BodyInit) : JSON.stringify(body),
      headers: {
        "accept-language": currentLanguage(),
        ...(body !== undefined && { "content-type": route.upload ? "application/octet-stream" : "application/json" }),
        ...headers,
      },
    });
    if (response.ok) return await answerOf(route, response);
    throw new ApiError(response.status, (await response.json()).error);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    // No network, or a reply that is not ours, such as a proxy's error page.
    const t = commonText[currentLanguage()];
    throw new ApiError(
      0,
      timeout.signal.aborted
        ? { code: "timed_out", message: t.timedOut }
        : { code: "unreachable", message: t.unavailable },
    );
  } finally {
    clearTimeout(timer);
  }
}
