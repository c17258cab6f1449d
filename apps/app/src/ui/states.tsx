import CloudOff from "lucide-react-native/icons/cloud-off";
import Inbox from "lucide-react-native/icons/inbox";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import type { Read } from "../api/reads";
import { commonText } from "../i18n/common-text";
import { useText } from "../i18n/language";
import { Button } from "./button";
import type { Icon } from "./icon";
import { Stack } from "./layout";
import { Text } from "./text";
import { space, useColors } from "./theme";

export function Loading() {
  const t = useText(commonText);
  return (
    <ActivityIndicator aria-label={t.loading} size="large" color={useColors().forest} style={{ padding: space.xxl }} />
  );
}

interface EmptyProps {
  title: string;
  /** What to do next. */
  hint?: string;
  icon?: Icon;
  children?: ReactNode;
}

export function Empty({ title, hint, icon: Glyph = Inbox, children }: EmptyProps) {
  return (
    <Stack style={{ alignItems: "center", paddingVertical: space.xxl, paddingHorizontal: space.lg }}>
      <Glyph aria-hidden size={44} strokeWidth={1.5} color={useColors().muted} />
      <Text variant="heading" center>
        {title}
      </Text>
      {hint ? (
        <Text muted center>
          {hint}
        </Text>
      ) : null}
      {children}
    </Stack>
  );
}

/** What stands in for data that has not come: a spinner, or the error and a way to retry. */
export function Pending({ read: { error, retry } }: { read: Read<unknown> }) {
  const t = useText(commonText);
  if (!error) return <Loading />;
  return (
    <Empty title={error.message} icon={error.passing ? CloudOff : TriangleAlert}>
      {error.passing && <Button kind="outlined" label={t.retry} onPress={retry} />}
    </Empty>
  );
}

/** For part of a screen. A whole screen uses `LoadedScreen`. */
export const Loaded = <T,>({ read, children }: { read: Read<T>; children(data: T): ReactNode }) =>
  read.data === undefined ? <Pending read={read} /> : children(read.data);
