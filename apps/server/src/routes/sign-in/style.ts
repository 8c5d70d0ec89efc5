export const FONTS_PATH = "/api/auth/fonts";

/** The app's look, for the one page that the server draws itself. */
export const STYLE = `
@font-face { font-family: Text; src: url(${FONTS_PATH}/DMSans_400Regular); font-display: swap }
@font-face { font-family: Text; src: url(${FONTS_PATH}/DMSans_500Medium); font-display: swap; font-weight: 500 }
@font-face { font-family: Display; src: url(${FONTS_PATH}/DMSerifDisplay_400Regular); font-display: swap }
* { box-sizing: border-box; margin: 0 }
:root { color-scheme: dark; --ink: #ede7dd; --quiet: #a0978a; --accent: #fba952; --danger: #f7605f }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px }
body { display: grid; min-height: 100dvh; padding: 24px 16px; font: 1rem/1.4 Text, system-ui, sans-serif;
  color: var(--ink); background: radial-gradient(120% 45% at 50% 0, #fba9521f, #0000) no-repeat #000 }
main { display: grid; gap: 8px; width: 100%; max-width: 360px; margin: auto; text-align: center }
h1 { font: 1.875rem/1.2 Display, Georgia, serif }
p, label, small { color: var(--quiet); font-size: .875rem }
small { font-size: .75rem }
main > p, main > small { text-wrap: balance }
small:empty { display: none }
.brand { color: var(--accent); font-size: .75rem; font-weight: 500; letter-spacing: .08em; text-transform: uppercase }
form { display: grid; gap: 16px; margin-top: 16px; text-align: start }
.field { display: grid; gap: 6px }
label, button, a { font-weight: 500 }
input, button, a { width: 100%; min-height: 48px; padding: 12px; border-radius: 12px; font-family: inherit; font-size: 1rem }
input { border: 1px solid #ffffff0f; background: #ffffff1f; color: inherit }
input[aria-invalid="true"] { border-color: var(--danger) }
[role="alert"] { color: var(--danger) }
button { margin-top: 4px; border: 0; background: var(--accent); color: #090706; cursor: pointer }
a { color: var(--accent); text-decoration: none }
button:active, a:active { opacity: .7 }
`;
