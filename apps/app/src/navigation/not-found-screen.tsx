import Signpost from "lucide-react-native/icons/signpost";
import { defineText, useText } from "../i18n/language";
import { Button } from "../ui/button";
import { Screen } from "../ui/screen";
import { Empty } from "../ui/states";
import { goHome } from "./use-navigate";

const text = defineText({
  en: { title: "Not permitted, or no such page", home: "Go home" },
  ja: { title: "このページは存在しないか、開く権限がありません", home: "ホームへ" },
});

export default function NotFoundScreen() {
  const t = useText(text);
  return (
    <Screen>
      <Empty title={t.title} icon={Signpost}>
        <Button label={t.home} onPress={goHome} />
      </Empty>
    </Screen>
  );
}
