<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: dark;
        background: #120607;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
        flex: 1;
      }
      :focus-visible {
        outline: 2px solid #f0c75e;
        outline-offset: 1px;
      }
    </style>
  </head>
  <body>
    <noscript>Cutcard needs JavaScript.</noscript>
    <div id="root" role="main"></div>
    <script>
      // The router sorts its routes with a collator. This loads it while the bundle downloads.
      new Intl.Collator();
    </script>
  </body>
</html>
