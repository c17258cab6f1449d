import { capturesApi } from "@game-meat/contract/captures";
import { useRead } from "../../api/reads";

export const useCapture = (id: string | undefined) => useRead(capturesApi.get, id ? { params: { id } } : null);

/** The home screen reads these too, so they are on the device when a hunter arrives at the plant with no signal. */
export const useUndelivered = (wanted = true) =>
  useRead(capturesApi.list, wanted ? { query: { status: "registered", limit: 200 } } : null);
