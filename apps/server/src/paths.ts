import { fileURLToPath } from "node:url";

// The bundle in dist/ sits as deep as this file does in src/, so these hold for both.
const fromServer = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const MIGRATIONS_DIR = fromServer("migrations");
export const WEB_APP_DIR = fromServer("../app/dist");

/** The build turns each `NAME.worker.ts` into a script of its own. */
export const workerScript = (name: string) => fromServer(`dist/${name}.worker.js`);
