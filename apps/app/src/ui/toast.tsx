import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { commonText } from "../i18n/common-text";
import { currentLanguage } from "../i18n/language";
import { Notice, type NoticeProps } from "./notice";
import { RADIUS, space, useTone } from "./theme";

export const hideToast = () => Toast.hide();

/** With an action it stays long enough for a slow reader to reach it. */
export function toast({ action, ...notice }: Pick<NoticeProps, "text" | "tone" | "icon" | "action">) {
  const onPress = () => {
    hideToast();
    void action?.onPress();
  };
  Toast.show({
    type: "notice",
    visibilityTime: action ? 20_000 : 3000,
    props: { ...notice, action: action && { ...action, onPress } },
  });
}

export const toastSuccess = (text: string) => toast({ text, tone: "good" });
export const toastError = (text: string) => toast({ text, tone: "danger" });

export const toastFailure = ({ message }: Error, retry: () => unknown) =>
  toast({ text: message, tone: "danger", action: { label: commonText[currentLanguage()].retry, onPress: retry } });

function ToastBody({ props }: ToastConfigParams<NoticeProps>) {
  const { color } = useTone(props.tone ?? "info");
  return (
    <View style={{ width: "92%", maxWidth: 480, borderWidth: 1.5, borderColor: color, borderRadius: RADIUS + 1 }}>
      <Notice {...props} />
    </View>
  );
}

// The library parks a hidden toast off screen, where a screen reader would still find it.
const config: ToastConfig = { notice: (params) => (params.isVisible ? <ToastBody {...params} /> : null) };

export const ToastHost = () => <Toast type="notice" config={config} topOffset={useSafeAreaInsets().top + space.sm} />;
