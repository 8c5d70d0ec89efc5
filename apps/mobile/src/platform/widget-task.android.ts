// With the app closed, the task runs without the root layout, which otherwise sets the language.
import "@tracker/i18n/i18n";
import { registerWidgetTaskHandler } from "react-native-android-widget";

import { redrawWidget } from "./home-widgets.android";

// Named only inside the function, so that a launch does not load the drawing code.
registerWidgetTaskHandler((task) => redrawWidget(task));
