<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Jamabaki</title>
    <link rel="icon" href="page/mark.svg" />
    <link rel="stylesheet" href="page/styles.css" />
    <script defer src="page/main.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
