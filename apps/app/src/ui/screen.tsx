import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { createContext, type ReactNode, useContext, useEffect, useRef } from "react";
import { ScrollView, View } from "react-native";
import type { Read } from "../api/reads";
import { commonText } from "../i18n/common-text";
import { useText } from "../i18n/language";
import { Button } from "./button";
import { Row, Stack } from "./layout";
import { Pending } from "./states";
import { Text } from "./text";
import { space, themedStyles, useWide } from "./theme";

/** What navigation knows of the screen being drawn. */
export const ScreenFrame = createContext<{ title: string; goBack?: () => void; pane?: boolean }>({ title: "" });

export interface ScreenProps {
  /** Replaces the title that the screen was declared with. */
  title?: string;
  /** Quiet buttons beside the title. */
  actions?: ReactNode;
  /** The screen's main action, held at the bottom. */
  footer?: ReactNode;
  /** Uses a desktop's whole width, for tables. */
  wide?: boolean;
  /** False when the content scrolls by itself, as a `PagedList` does. */
  scroll?: boolean;
  /** Sums up what the top of the screen says. When it changes, the top is brought back into view. */
  news?: string;
  children?: ReactNode;
}

function useTopOnNews(news: string | undefined) {
  const scroller = useRef<ScrollView>(null);
  const told = useRef(news);
  useEffect(() => {
    if (news === undefined || news === told.current) return;
    told.current = news;
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [news]);
  return scroller;
}

export function Screen({ title, actions, footer, wide, scroll = true, news, children }: ScreenProps) {
  const styles = useStyles();
  const t = useText(commonText);
  const frame = useContext(ScreenFrame);
  const desktop = useWide();
  const scroller = useTopOnNews(news);
  const column = [styles.column, { maxWidth: wide ? 1400 : 760, paddingHorizontal: desktop ? space.xl : space.lg }];
  return (
    <View style={styles.screen}>
      <Row gap="xs" style={[column, styles.header, desktop && styles.desktopHeader]}>
        {frame.goBack && (
          <View style={styles.back}>
            <Button kind="quiet" iconOnly icon={ChevronLeft} label={t.back} onPress={frame.goBack} />
          </View>
        )}
        <Row grow wrap gap="xs">
          <Text variant="title" role="heading" aria-level={frame.pane ? 2 : 1} style={styles.title}>
            {title ?? frame.title}
          </Text>
          {actions}
        </Row>
      </Row>
      {scroll ? (
        <ScrollView
          ref={scroller}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          style={styles.scroller}
          contentContainerStyle={[column, styles.content]}
        >
          {children}
        </ScrollView>
      ) : (
        <Stack grow style={column}>
          {children}
        </Stack>
      )}
      {footer ? (
        <View style={styles.footer}>
          <Stack gap="sm" style={[column, desktop && styles.desktopFooter]}>
            {footer}
          </Stack>
        </View>
      ) : null}
    </View>
  );
}

/** Shows an empty screen with the spinner or the error until the data is there to build the real one from. */
export function LoadedScreen<T>({ read, children }: { read: Read<T>; children(data: T): ReactNode }) {
  if (read.data !== undefined) return children(read.data);
  return (
    <Screen>
      <Pending read={read} />
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.paper },
  column: { width: "100%", alignSelf: "center" },
  header: { minHeight: 60, paddingVertical: space.xs },
  desktopHeader: { minHeight: 76 },
  back: { marginLeft: -space.md },
  title: { flexGrow: 1, flexShrink: 1 },
  scroller: { outlineWidth: 0 },
  content: { gap: space.xl, paddingTop: space.xs, paddingBottom: space.xxl },
  footer: { paddingVertical: space.md, borderTopWidth: 1, borderColor: colors.rule, backgroundColor: colors.sheet },
  desktopFooter: { maxWidth: 760 },
}));
