import { useUser } from "../../api/session";
import { onDemand } from "../../navigation/on-demand";

const HunterHome = onDemand(() => import("../captures/hunter-home"));
const StaffHome = onDemand(() => import("../queues/staff-home"));

export default function HomeScreen() {
  return useUser().role === "hunter" ? <HunterHome /> : <StaffHome />;
}
