// Draws the app's icons from its mark. Run it after changing the mark, and commit the pictures.
import { readFileSync } from "node:fs";
import { transform } from "esbuild";
import sharp from "sharp";
import { fromRoot } from "./steps.mjs";

const { code } = await transform(readFileSync(fromRoot("apps/app/src/ui/mark-shape.ts"), "utf8"), { loader: "ts" });
const { MARK } = await import(`data:text/javascript,${encodeURIComponent(code)}`);

const draw = (path, size, { margin, ground = MARK.ground }) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" fill="none" stroke-linecap="round"
      viewBox="${-margin} ${-margin + 3} ${100 + 2 * margin} ${100 + 2 * margin}">
      <rect x="-100" y="-100" width="300" height="300" fill="${ground}"/>
      <path d="${MARK.antlers}" stroke="${MARK.antlerColor}" stroke-width="5.5"/>
      <path d="${MARK.rule}" stroke="${MARK.ruleColor}" stroke-width="4"/>
    </svg>`),
  )
    .png({ palette: true })
    .toFile(fromRoot("apps/app", path));

await draw("assets/icon.png", 1024, { margin: 2 });
// Android crops this one to a circle two thirds as wide.
await draw("assets/mark.png", 1024, { margin: 22, ground: "none" });
await draw("public/icon-192.png", 192, { margin: 2 });
await draw("public/icon-512.png", 512, { margin: 8 });
