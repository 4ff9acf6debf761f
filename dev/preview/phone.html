<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Hallday at phone size</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        background: #e9e4dd;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh);
        border: 0;
        border-radius: 24px;
      }
    </style>
  </head>
  <body>
    <iframe src="./" title="Hallday"></iframe>
  </body>
</html>
