// Runs `game-meat` in a checkout, after installing and building whatever is out of date.
import { buildServer, buildWebApp } from "./bundles.mjs";
import { install } from "./steps.mjs";

await install();
await buildServer();
if (["serve", "demo"].includes(process.argv[2])) await buildWebApp();
await import("../apps/server/dist/cli.js");
