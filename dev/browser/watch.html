<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Afterglow on the watch</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./watch/case.css" />
    <link rel="stylesheet" href="./watch/screen.css" />
  </head>
  <body>
    <main id="watch"></main>
    <script type="module" src="./watch/main.tsx"></script>
  </body>
</html>
