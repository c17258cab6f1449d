import helmet from "@fastify/helmet";
import staticFiles from "@fastify/static";
import { commonRefusals } from "@game-meat/contract/core/common-refusals";
import type { FastifyInstance } from "fastify";
import { WEB_APP_DIR } from "../paths";
import type { Settings } from "../settings";

const contentSecurityPolicy = {
  useDefaults: false,
  directives: {
    "default-src": ["'self'"],
    // The QR decoder is WebAssembly.
    "script-src": ["'self'", "'wasm-unsafe-eval'"],
    // React Native for Web writes its styles into the page.
    "style-src": ["'self'", "'unsafe-inline'"],
    "img-src": ["'self'", "data:", "blob:"],
    "connect-src": ["'self'", "data:", "blob:"],
    "frame-src": ["'self'", "blob:"],
    // A PDF is printed from a frame, in the browser's own viewer.
    "object-src": ["blob:"],
    "base-uri": ["'none'"],
    "form-action": ["'self'"],
    // The map is a page of ours in a frame.
    "frame-ancestors": ["'self'"],
  },
};

/** Serves the app's web build. Any path that is not a file is one of its screens. */
export async function serveWebApp(server: FastifyInstance, { publicUrl }: Settings) {
  await server.register(helmet, { contentSecurityPolicy, strictTransportSecurity: publicUrl.startsWith("https:") });
  await server.register(staticFiles, {
    root: WEB_APP_DIR,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders: (reply, path) => {
      const namedByHash = /[-.][0-9a-f]{32}\./.test(path);
      reply.header("cache-control", namedByHash ? "public, max-age=31536000, immutable" : "no-cache");
    },
  });
  server.setNotFoundHandler((request, reply) => {
    const isScreen = request.method === "GET" && !/^\/api\/|^[^?]*\.\w+($|\?)/.test(request.url);
    if (!isScreen) throw commonRefusals.not_found();
    return reply.sendFile("index.html");
  });
}
