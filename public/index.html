<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
    <script>
      // Left by applyTheme.web.ts, so that the empty page already has the chosen theme.
      document.documentElement.style.colorScheme = localStorage.getItem('color-scheme') ?? '';
    </script>
  </head>
  <body>
    <noscript>Quartermile needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
