<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>地図 / Map</title>
    <link rel="stylesheet" href="main.css" />
    <style>
      html, body, #map { height: 100%; margin: 0; }
      #map .leaflet-bar a { width: 44px; height: 44px; line-height: 44px; }
    </style>
  </head>
  <body>
    <div id="map"></div>
    <script src="main.js"></script>
  </body>
</html>
