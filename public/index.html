<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-maskable.png" />
    <script src="/browser-check.js" defer></script>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #splash {
        position: fixed;
        inset: 0;
        display: grid;
        place-content: center;
        justify-items: center;
        gap: 16px;
        background: Canvas;
        font-family: system-ui, sans-serif;
      }
      .blocked > div {
        display: none !important;
      }
      .blocked > main {
        max-width: 30em;
        margin: 0 auto;
        padding: 15vh 24px 24px;
        font:
          16px/1.5 system-ui,
          sans-serif;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash">
      <img src="/splash.svg" width="96" height="96" alt="Loading" />
      <noscript>This app needs JavaScript.</noscript>
    </div>
  </body>
</html>
