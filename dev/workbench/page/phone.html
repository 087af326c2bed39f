<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width" />
  <title>Towline</title>
  <link rel="icon" href="data:," />
  <link rel="stylesheet" href="./phone.css" />
  <div id="phone"></div>
  <script type="module" src="./main.tsx"></script>
</html>
