import type { Params } from "../../navigation/screens";
import { PeopleList } from "./people-list";

export default function HuntersScreen({ open }: Params<"Hunters">) {
  return <PeopleList group="hunters" open={open} />;
}
