<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Shawarid preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <aside id="toolbar" aria-label="Preview controls" hidden>
      <strong>Shawarid preview</strong>
      <button id="demo-account" type="button">Open the demo account</button>
      <label><input id="airplane-mode" type="checkbox" /> Airplane mode</label>
      <a id="inbox" target="_blank">Mail inbox</a>
      <output id="toolbar-status"></output>
    </aside>
    <main id="root"></main>
    <div id="announcements" role="log" aria-live="polite"></div>
  </body>
</html>
