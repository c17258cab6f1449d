import { authApi, type Session, type SignedInUser } from "@game-meat/contract/auth";
import { allows, type BodyOf, type Route } from "@game-meat/contract/core/route";
import { restoreDrafts } from "../forms/drafts";
import { refreshToken } from "../platform/refresh-token";
import { storage } from "../platform/storage";
import { createStore } from "../store";
import { ApiError, send } from "./http";
import { forgetReads, restoreReads } from "./kept-reads";
import { online } from "./online";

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
function inTurn<T>(request: () => Promise<T>) {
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

const takeUp = (started: Session) =>
  Promise.all([
    refreshToken.keep(started.refreshToken),
    storage.write(USER_KEY, started.user),
    become(started.user, started.accessToken),
  ]);

/** Signs in as whoever the request answers with. */
export const startSession = <Started extends Session>(request: () => Promise<Started>) =>
  inTurn(async () => {
    const started = await request();
    await Promise.all([storage.remove(SIGN_OUT_OWED_KEY), takeUp(started)]);
    return started;
  });

async function endLocally(endedBecause?: string) {
  accessToken = undefined;
  session.set({ endedBecause });
  await Promise.all([refreshToken.keep(undefined), storage.remove(USER_KEY), forgetReads(), restoreDrafts()]);
}

/** Only the server can remove a browser's cookie, so a sign-out without signal is owed until it gets through. */
async function sendOwedSignOut(presented?: BodyOf<typeof authApi.signOut>) {
  if (!(await storage.read(SIGN_OUT_OWED_KEY))) return;
  await send(authApi.signOut, { body: presented ?? (await refreshToken.present()) });
  await storage.remove(SIGN_OUT_OWED_KEY);
}

const tryOwedSignOut: typeof sendOwedSignOut = (presented) => inTurn(() => sendOwedSignOut(presented)).catch(() => {});

online.subscribe(() => online.get() && tryOwedSignOut());

export async function signOut() {
  const presented = await refreshToken.present();
  await Promise.all([endLocally(), storage.write(SIGN_OUT_OWED_KEY, true)]);
  await tryOwedSignOut(presented);
}

/** Opens as whoever was signed in, without waiting for the network. */
export async function restoreSession() {
  const user = await storage.read<SignedInUser>(USER_KEY);
  if (user) return become(user);
  await restoreDrafts();
  void tryOwedSignOut();
}

function renew() {
  const askerId = session.get().user?.id;
  const askerLeft = () => !askerId || session.get().user?.id !== askerId;
  const notTheirs = new ApiError(401, { code: "not_signed_in", message: "" });
  return inTurn(async () => {
    if (askerLeft()) throw notTheirs;
    try {
      // Another tab may have signed out without signal.
      await sendOwedSignOut();
      const renewed = await send(authApi.refresh, { body: await refreshToken.present() });
      if (!askerLeft()) await takeUp(renewed);
      // Another tab may have changed user. What one person asked for must not be sent as the other.
      if (askerLeft()) throw notTheirs;
      return renewed.accessToken;
    } catch (error) {
      // Only the server's own word signs anybody out; a failing network never does.
      if (error instanceof ApiError && error.status === 401 && !askerLeft()) await endLocally(error.message);
      throw error;
    }
  });
}

/** The access token. Pass one that the server turned down to get its replacement. */
export async function tokenInsteadOf(refused?: string) {
  if (accessToken && accessToken !== refused) return accessToken;
  renewal ??= renew().finally(() => {
    renewal = undefined;
  });
  return renewal;
}
