import { capturesApi } from "@game-meat/contract/captures";
import { useEffect } from "react";
import { v4 as uuid } from "uuid";
import { useOnline } from "../../api/online";
import { useRead } from "../../api/reads";
import { useUser } from "../../api/session";
import type { Params } from "../../navigation/screens";
import { useNavigate } from "../../navigation/use-navigate";
import { Screen } from "../../ui/screen";
import { Loading } from "../../ui/states";
import { NewCaptureForm } from "./new-capture-form";
import { NEW_CAPTURE_DRAFT } from "./unsent-drafts";

/** Each visit starts a draft of its own, named in the URL so that a reload comes back to it. */
export default function NewCaptureScreen({ draft }: Params<"NewCapture">) {
  const { setParams } = useNavigate();
  const online = useOnline();
  const habits = useRead(capturesApi.habits, { params: { id: useUser().id } });
  useEffect(() => {
    if (!draft) setParams({ draft: uuid() });
  }, [draft, setParams]);

  if (draft && (habits.data || habits.error || !online))
    return <NewCaptureForm key={draft} draft={NEW_CAPTURE_DRAFT + draft} habits={habits.data} />;
  return (
    <Screen>
      <Loading />
    </Screen>
  );
}
