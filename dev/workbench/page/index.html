<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width" />
  <meta name="color-scheme" content="light dark" />
  <title>Towline workbench</title>
  <link rel="icon" href="data:," />
  <link rel="stylesheet" href="./workbench.css" />
  <iframe title="Phone" src="./phone.html" allow="clipboard-write"></iframe>
  <main id="panel"></main>
</html>
