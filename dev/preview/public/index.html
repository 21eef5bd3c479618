<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Klarvo preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/dev/fonts.css" />
    <link rel="stylesheet" href="/panel.css" />
    <script src="/panel.js" type="module"></script>
  </head>
  <body>
    <iframe title="Klarvo" allow="clipboard-write"></iframe>
    <form>
      <h1>Klarvo preview</h1>
      <p id="model-description"></p>
      <label
        >In front of the camera
        <select name="sampleId"></select
      ></label>
      <label
        >Scenario
        <select name="scenario"></select
      ></label>
      <label><input type="checkbox" name="isOnline" /> Online</label>
      <label
        ><input type="checkbox" name="hasCameraPermission" /> Camera
        permission</label
      >
      <label
        ><input type="checkbox" name="hasNotificationPermission" /> Notification
        permission</label
      >
      <label
        ><input type="checkbox" name="hasVoices" /> Read-aloud voices</label
      >
      <label><input type="checkbox" name="isStorageFull" /> Storage full</label>
      <div class="actions">
        <button type="button" id="share-file">Share a file in</button>
        <button type="button" id="share-file-cold">
          Share in while closed
        </button>
        <button type="button" id="seed-samples">Seed history</button>
        <button type="button" id="seed-large-history">Seed 10,000</button>
        <button type="button" id="restart-app">Restart the app</button>
      </div>
      <div id="notifications"></div>
    </form>
  </body>
</html>
