import { useUser } from "../../api/session";
import type { Params } from "../../navigation/screens";
import { useNavigate } from "../../navigation/use-navigate";
import { SplitView } from "../../ui/split-view";
import { useWide } from "../../ui/theme";
import { BalanceList } from "./balance-list";
import { HunterBalance } from "./hunter-balance";

export default function BalanceScreen({ hunterId, open }: Params<"Balance">) {
  const user = useUser();
  const wide = useWide();
  const { go, setParams } = useNavigate();
  const only = user.role === "hunter" ? user.id : hunterId;
  if (only) return <HunterBalance hunterId={only} />;
  const show = (id: string) => (wide ? setParams({ open: id }) : go("Balance", { hunterId: id }));
  return (
    <SplitView
      list={<BalanceList open={open} onOpen={show} />}
      detail={open && <HunterBalance key={open} hunterId={open} />}
      onCloseDetail={() => setParams({ open: undefined })}
    />
  );
}
