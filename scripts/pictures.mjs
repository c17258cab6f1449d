import { runTypeScript } from "./bundles.mjs";

await import("./build.mjs");
await runTypeScript("scripts/take-pictures.ts");
