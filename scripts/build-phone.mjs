// Exports the iOS and Android bundles, and checks what the native projects would ask of a phone. It needs no vendor SDK.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { filesUnder, fromRoot, install, run } from "./steps.mjs";

await install();
const cwd = fromRoot("apps/app");
const output = fromRoot("apps/app/.cache/phone");

// Hermes's compiler is not built for Linux on Arm.
const bytecode = !(process.platform === "linux" && process.arch === "arm64");
const platforms = ["--platform", "ios", "--platform", "android"];
run("npx", ["expo", "export", ...platforms, "--output-dir", output, ...(bytecode ? [] : ["--no-bytecode"])], {
  cwd,
  stdio: ["ignore", "ignore", 2],
});
const bundles = filesUnder(output).filter((file) => file.endsWith(bytecode ? ".hbc" : ".js"));
assert.equal(bundles.length, 2);

// Introspection runs prebuild's plugins without writing the projects.
const options = {
  cwd,
  encoding: "utf8",
  env: { ...process.env, EXPO_OFFLINE: "1" },
  shell: process.platform === "win32",
};
const { ios, android } = JSON.parse(execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], options))
  ._internal.modResults;

const androidPermissions = android.manifest.manifest["uses-permission"]
  .filter(({ $ }) => $["tools:node"] !== "remove")
  .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
assert.deepEqual(androidPermissions.sort(), ["ACCESS_COARSE_LOCATION", "ACCESS_FINE_LOCATION", "CAMERA", "INTERNET"]);

const iosPermissions = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));
assert.deepEqual(iosPermissions.sort(), [
  "NSCameraUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSPhotoLibraryUsageDescription",
]);
assert(ios.infoPlist.CFBundleURLTypes.some(({ CFBundleURLSchemes }) => CFBundleURLSchemes.includes("gamemeat")));

console.log(`Both bundles are in ${output}, and neither app asks for a permission that it does not use.`);
