<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Hallday</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        color-scheme: light dark;
      }
      #root {
        display: flex;
        height: 100%;
      }
      body * {
        font-family: Roboto, sans-serif !important;
        scrollbar-width: none;
      }
      input,
      textarea,
      [tabindex='-1'] {
        outline: none;
      }
      /* react-native-web ignores `thumbColor` while a Switch is on. */
      div:has(+ input[role='switch']) {
        background-color: white !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
