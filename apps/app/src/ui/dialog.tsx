import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Row } from "./layout";
import { Text } from "./text";
import { RADIUS, space, themedStyles, useWide } from "./theme";

interface DialogProps {
  title: string;
  /** Escape, and Android's back button. */
  onClose(): void;
  visible?: boolean;
  actions: ReactNode;
  children?: ReactNode;
}

/** Open while it is rendered. On a phone it sits at the bottom, under the thumb. */
export function Dialog({ title, onClose, visible, actions, children }: DialogProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const frame = {
    justifyContent: useWide() ? "center" : "flex-end",
    paddingTop: top + space.lg,
    paddingBottom: bottom,
  } as const;
  return (
    <Modal visible={visible ?? true} transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.frame, frame]}>
          <View style={styles.sheet}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              tabIndex={0}
              style={styles.scroller}
              contentContainerStyle={styles.content}
            >
              <Text variant="heading" role="heading" aria-level={2}>
                {title}
              </Text>
              {children}
            </ScrollView>
            <Row wrap style={styles.actions}>
              {actions}
            </Row>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  frame: { flex: 1, alignItems: "center", margin: space.sm },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 560,
    borderRadius: RADIUS,
    borderTopWidth: 4,
    borderColor: colors.forest,
    backgroundColor: colors.sheet,
  },
  scroller: { flexGrow: 0, outlineWidth: 0 },
  content: { gap: space.md, padding: space.lg },
  actions: { padding: space.lg, paddingTop: space.sm, alignItems: "stretch", justifyContent: "flex-end" },
}));
