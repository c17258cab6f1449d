import { configure } from "arktype/config";

configure({
  // Hermes and the web app's content security policy both forbid generated code; Node gains from it.
  jitless: typeof (globalThis as { window?: unknown }).window !== "undefined",
  // A field that the contract does not name can never reach a query.
  onUndeclaredKey: "delete",
  exactOptionalPropertyTypes: false,
});
