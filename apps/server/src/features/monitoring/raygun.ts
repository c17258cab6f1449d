// The raygun package adds the machine's name, and prints every report that fails to send, with no way to silence it.
// So this posts to Raygun's API directly, and a report holds nothing but what is listed here.
import { framesOf } from "@game-meat/domain/stack-frames";
import type { Settings } from "../../settings";
import { VERSION } from "../../version";

interface Report {
  kind: string;
  frames: ReturnType<typeof framesOf>;
  version: string;
  role?: string;
  tags: string[];
}

export async function sendReport({ raygun }: Settings, { kind, frames, version, role = "signed-out", tags }: Report) {
  if (!raygun) return;
  const stackTrace = frames.map(({ file, line, column }) => ({
    fileName: file,
    lineNumber: line,
    columnNumber: column,
  }));
  const details = {
    version,
    tags: [`role:${role}`, `version:${version}`, ...tags],
    error: { className: kind, message: kind, stackTrace },
  };
  await fetch(new URL("/entries", raygun.url), {
    method: "POST",
    headers: { "content-type": "application/json", "x-apikey": raygun.apiKey },
    body: JSON.stringify({ occurredOn: new Date().toISOString(), details }),
    signal: AbortSignal.timeout(3000),
  }).catch(() => {});
}

/** `route` is a route's pattern, never a URL. Without one, the error is a crash. */
export const reportServerError = (
  settings: Settings,
  error: Error,
  { role, route }: { role?: string; route?: string } = {},
) =>
  sendReport(settings, {
    kind: error.name,
    frames: framesOf(error),
    version: VERSION,
    role,
    tags: ["server", route ?? "crash"],
  });
