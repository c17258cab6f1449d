import type { SignedInUser } from "@game-meat/contract/auth";
import { signOut } from "../../api/session";
import { preference } from "../../preferences";

/** Who takes turns at this tablet: names only, so each still needs their password. */
export const deviceUsers = preference<{ loginId: string; displayName: string }[]>("device users", []);

export const forgetDeviceUser = (loginId: string) =>
  deviceUsers.set(deviceUsers.get().filter((known) => known.loginId !== loginId));

/** A full sign-out that leaves the name to tap on. */
export function switchUser({ loginId, displayName }: SignedInUser) {
  forgetDeviceUser(loginId);
  deviceUsers.set([...deviceUsers.get(), { loginId, displayName }]);
  return signOut();
}
