import CircleCheck from "lucide-react-native/icons/circle-check";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { commonText } from "../i18n/common-text";
import { currentLanguage } from "../i18n/language";
import { Row } from "./layout";
import { Notice, type NoticeProps } from "./notice";
import { Text } from "./text";
import { RADIUS, space, useColors, useTone } from "./theme";

const BRIEF_MS = 3000;

export const hideToast = () => Toast.hide();

/** With an action it stays long enough for a slow reader to reach it. */
export function toast({ action, ...notice }: Pick<NoticeProps, "text" | "tone" | "icon" | "action">) {
  const onPress = () => {
    hideToast();
    void action?.onPress();
  };
  Toast.show({
    type: "notice",
    visibilityTime: action ? 20_000 : BRIEF_MS,
    props: { ...notice, action: action && { ...action, onPress } },
  });
}

/** Good news leaves the title and Back clear. The rest stays at the top, where no keyboard can hide it. */
export const toastSuccess = (text: string) =>
  Toast.show({ type: "success", position: "bottom", visibilityTime: BRIEF_MS, text1: text });

export const toastError = (text: string) => toast({ text, tone: "danger" });

export const toastFailure = ({ message }: Error, retry: () => unknown) =>
  toast({ text: message, tone: "danger", action: { label: commonText[currentLanguage()].retry, onPress: retry } });

function ToastBody({ props }: ToastConfigParams<NoticeProps>) {
  const { color } = useTone(props.tone ?? "info");
  const frame = {
    width: "92%",
    maxWidth: 480,
    borderWidth: 1.5,
    borderColor: color,
    borderRadius: RADIUS + 1,
  } as const;
  return (
    <View style={[frame, { pointerEvents: props.action ? "auto" : "none" }]}>
      <Notice {...props} />
    </View>
  );
}

/** In reverse, so that it stands out from whatever it lies on. Taps go through it. */
function SuccessBody({ text }: { text: string }) {
  const { ink, paper } = useColors();
  const slip = { maxWidth: "92%", padding: space.md, borderRadius: RADIUS, backgroundColor: ink } as const;
  return (
    <Row role="status" gap="sm" style={[slip, { pointerEvents: "none" }]}>
      <View>
        <CircleCheck aria-hidden size={21} color={paper} />
      </View>
      <Text strong color={paper} style={{ flexShrink: 1 }}>
        {text}
      </Text>
    </Row>
  );
}

// The library parks a hidden toast off screen, where a screen reader would still find it.
const config: ToastConfig = {
  notice: (params) => (params.isVisible ? <ToastBody {...params} /> : null),
  success: ({ isVisible, text1 = "" }) => (isVisible ? <SuccessBody text={text1} /> : null),
};

/** Clears a footer with a running total, or one above the tabs. */
const ABOVE_BARS = 168;

export function ToastHost() {
  const { top, bottom } = useSafeAreaInsets();
  return <Toast type="notice" config={config} topOffset={top + space.sm} bottomOffset={bottom + ABOVE_BARS} />;
}
