import { lazy } from "react";
import { useUser } from "../../api/session";

const HunterHome = lazy(() => import("../captures/hunter-home"));
const StaffHome = lazy(() => import("../queues/staff-home"));

export default function HomeScreen() {
  return useUser().role === "hunter" ? <HunterHome /> : <StaffHome />;
}
