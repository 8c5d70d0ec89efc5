<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#000000" />
    <meta name="color-scheme" content="dark" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        background: #000;
      }
      body {
        overflow: hidden;
        /* The app's faces have Latin letters only. Phones fall back by themselves. */
        --font-regular: DMSans_400Regular, system-ui, sans-serif;
        --font-medium: DMSans_500Medium, system-ui, sans-serif;
        --font-strong: DMSans_700Bold, system-ui, sans-serif;
      }
      #root {
        display: flex;
      }
      /* Light on dark, so that it shows on amber buttons too. */
      :focus-visible {
        outline: 2px solid #ede7dd;
        outline-offset: -2px;
      }
      :focus-visible:not(input, textarea) {
        box-shadow: inset 0 0 0 4px #000;
      }
      /* A mouse cannot swipe a shelf. */
      @media (pointer: fine) {
        div {
          scrollbar-width: thin !important;
          scrollbar-color: #ffffff40 transparent;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
