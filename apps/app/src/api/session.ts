import { authApi, type Session, type SignedInUser } from "@game-meat/contract/auth";
import { allows, type Route } from "@game-meat/contract/core/route";
import { restoreDrafts } from "../forms/drafts";
import { refreshToken } from "../platform/refresh-token";
import { storage } from "../platform/storage";
import { createStore } from "../store";
import { ApiError, send } from "./http";
import { forgetReads, restoreReads } from "./kept-reads";

interface SessionState {
  user?: SignedInUser;
  /** Why the server signed the person out, to show on the sign-in screen. */
  endedBecause?: string;
}

const USER_KEY = "user";
const SIGN_OUT_OWED_KEY = "sign-out owed";

export const session = createStore<SessionState>({});
let accessToken: string | undefined;
let renewal: Promise<string> | undefined;
let lastTurn: Promise<unknown> = Promise.resolve();

export const useSession = session.use;

/** For screens that only signed-in people reach. */
export const useUser = () => session.use().user as SignedInUser;

/** Whether to offer a control: the route's roles decide here as they do on the server. */
export const useMay = (route: Pick<Route, "roles">) => allows(route, session.use().user?.role);

/** Requests that start, renew or end a session go one by one, or one person's late reply would sign out the next. */
export function inTurn<T>(request: () => Promise<T>) {
  const turn = lastTurn.then(() => refreshToken.exclusively(request));
  lastTurn = turn.catch(() => {});
  return turn;
}

async function become(user: SignedInUser, token?: string) {
  const former = session.get().user;
  if (user.id !== former?.id) {
    if (former) await forgetReads();
    await Promise.all([restoreDrafts(user.id), restoreReads(user)]);
  }
  accessToken = token;
  if (JSON.stringify(user) !== JSON.stringify(former)) session.set({ user });
}

/** Takes up what signing in, accepting an invite or a refresh returned. */
export async function startSession(started: Session) {
  await Promise.all([
    refreshToken.keep(started.refreshToken),
    storage.write(USER_KEY, started.user),
    storage.remove(SIGN_OUT_OWED_KEY),
    become(started.user, started.accessToken),
  ]);
}

async function endLocally(endedBecause?: string) {
  accessToken = undefined;
  session.set({ endedBecause });
  await Promise.all([refreshToken.keep(undefined), storage.remove(USER_KEY), forgetReads(), restoreDrafts()]);
}

/** Only the server can remove a browser's cookie, so a sign-out without signal is owed until it gets through. */
async function tellServerOfSignOut(body: Awaited<ReturnType<typeof refreshToken.present>>) {
  await storage.write(SIGN_OUT_OWED_KEY, true);
  await inTurn(() => send(authApi.signOut, { body })).then(
    () => storage.remove(SIGN_OUT_OWED_KEY),
    () => {},
  );
}

export async function signOut() {
  const body = await refreshToken.present();
  await Promise.all([endLocally(), tellServerOfSignOut(body)]);
}

/** Opens as whoever was signed in, without waiting for the network. */
export async function restoreSession() {
  const user = await storage.read<SignedInUser>(USER_KEY);
  if (user) return become(user);
  await restoreDrafts();
  if (await storage.read(SIGN_OUT_OWED_KEY)) void tellServerOfSignOut(await refreshToken.present());
}

async function renew() {
  const asker = session.get().user;
  const notTheirs = new ApiError(401, { code: "not_signed_in", message: "" });
  if (!asker) throw notTheirs;
  const askerLeft = () => session.get().user?.id !== asker.id;
  try {
    const renewed = await inTurn(async () => send(authApi.refresh, { body: await refreshToken.present() }));
    if (askerLeft()) throw notTheirs;
    await startSession(renewed);
    // Another tab changed user. What one person asked for must not be sent as the other.
    if (renewed.user.id !== asker.id) throw notTheirs;
    return renewed.accessToken;
  } catch (error) {
    // Only the server's own word signs anybody out; a failing network never does.
    if (error instanceof ApiError && error.status === 401 && !askerLeft()) await endLocally(error.message);
    throw error;
  }
}

/** The access token. Pass one that the server turned down to get its replacement. */
export async function tokenInsteadOf(refused?: string) {
  if (accessToken && accessToken !== refused) return accessToken;
  renewal ??= renew().finally(() => {
    renewal = undefined;
  });
  return renewal;
}
