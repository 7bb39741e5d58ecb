<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <link rel="manifest" href="/manifest.json" />
    <style>
      /* Shown before any script has run, so these repeat `ground` and `accent` from the theme. */
      :root {
        background: #ffffff;
        --focus: #8a1c2b;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          background: #141416;
          --focus: #f0929c;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /* `:where` weighs nothing, so a field that draws its own ring can turn this one off. */
      :where(:focus-visible) {
        outline: 2px solid var(--focus);
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
