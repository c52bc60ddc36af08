<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Sconce preview</title>
    <link rel="icon" href="/preview/images/logo.png">
    <link rel="stylesheet" href="/preview/panel.css">
    <script src="/preview/panel.js" defer></script>
  </head>
  <body>
    <div id="panel"></div>
  </body>
</html>
