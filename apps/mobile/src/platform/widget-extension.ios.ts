import { Platform } from "react-native";

/** The app runs on iOS 16, but the extension that draws widgets and live activities does not. */
export const hasWidgetExtension = Number.parseInt(String(Platform.Version), 10) >= 17;
