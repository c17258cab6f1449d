// Worker threads run built scripts, also when the server itself runs from source.
export { buildServer as default } from "../scripts/bundles.mjs";
