import type { Params } from "../../navigation/screens";
import { PeopleList } from "./people-list";

export default function StaffScreen({ open }: Params<"Staff">) {
  return <PeopleList group="staff" open={open} />;
}
