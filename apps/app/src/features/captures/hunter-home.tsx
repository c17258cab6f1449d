import { Screen } from "../../ui/screen";

export default function HunterHome() {
  return <Screen />;
}
