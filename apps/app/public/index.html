<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <title>Game Meat Trading</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html, body, #root { height: 100%; }
      body { overflow: hidden; background: #faf7f0; }
      #root { display: flex; }
      html:lang(ja) { word-break: auto-phrase; line-break: strict; }
      :focus-visible { outline: 3px solid #2f7d55; outline-offset: -1px; }
      @media (prefers-color-scheme: dark) {
        body { background: #151a17; }
        :focus-visible { outline-color: #c5ecd3; }
      }
    </style>
  </head>
  <body>
    <noscript>JavaScript を有効にしてください。 This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
