// The browser's own elements. react-native-svg would give each the handlers and styles of a view.
export const Svg = "svg";
export const Defs = "defs";
export const LinearGradient = "linearGradient";
export const Stop = "stop";
export const Rect = "rect";
export const Path = "path";
