import { ERROR_KINDS, monitoringApi } from "@game-meat/contract/monitoring";
import { framesOf } from "@game-meat/domain/stack-frames";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { ApiError, send } from "../../api/http";
import { session } from "../../api/session";
import { watchUncaught } from "../../platform/uncaught";

/** Sends the kind of error and where it arose, never its message. One that cannot be sent is dropped. */
export async function reportError(error: unknown, fatal: boolean) {
  if (!(error instanceof Error) || error instanceof ApiError) return;
  const body = {
    kind: ERROR_KINDS.find((kind) => kind === error.name) ?? "Error",
    frames: framesOf(error),
    fatal,
    platform: Platform.OS as "ios" | "android" | "web",
    version: Constants.expoConfig?.version ?? "0.0.0",
    role: session.get().user?.role,
  } as const;
  await send(monitoringApi.report, { body }).catch(() => {});
}

watchUncaught(reportError);
