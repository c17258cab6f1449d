import type { ComponentType } from "react";

/** Any icon from `lucide-react-native/icons/NAME`. */
export type Icon = ComponentType<{ size?: number; color?: string; strokeWidth?: number; "aria-hidden"?: boolean }>;
