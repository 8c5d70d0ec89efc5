@import "tailwindcss";
@import "uniwind";
@config "./tailwind.config.ts";
@source "../";

@theme {
  --font-regular: "DMSans_400Regular";
  --font-medium: "DMSans_500Medium";
  --font-strong: "DMSans_700Bold";
  --font-display: "DMSerifDisplay_400Regular";

  /* Only text follows the reader's text size, on the web as on phones. */
  --spacing: 4px;
  --radius-lg: 8px;
  --radius-xl: 12px;
  --radius-2xl: 16px;
}
