import { capturesApi } from "@game-meat/contract/captures";
import { useRead } from "../../api/reads";

export const useCapture = (id: string | undefined, options?: { uncached: boolean }) =>
  useRead(capturesApi.get, id ? { params: { id } } : null, options);

/** The home screen reads these too, so they are on the device when a hunter arrives at the plant with no signal. */
export function useUndelivered(wanted = true) {
  const read = useRead(capturesApi.list, wanted ? { query: { status: "registered", limit: 200 } } : null);
  // A refused animal is still registered, but is not coming.
  return { ...read, data: read.data?.items.filter(({ condition }) => condition !== "refused") };
}
