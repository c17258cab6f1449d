import { Screen } from "../../ui/screen";

export default function StaffHome() {
  return <Screen />;
}
