import { Voltra } from "@use-voltra/ios-client";

import { colors } from "../theme/colors";

// `expo prebuild` runs this file by itself, without the app's aliases or translations.
const notice = () => (
  <Voltra.VStack
    style={{ width: "100%", height: "100%", padding: 14, backgroundColor: colors.card }}
  >
    <Voltra.Text multilineTextAlignment="center" style={{ fontSize: 14, color: colors.quiet }}>
      Open the app to fill this widget
    </Voltra.Text>
  </Voltra.VStack>
);

/** What an iOS widget shows until the app has run. */
export default { systemSmall: notice(), systemMedium: notice() };
