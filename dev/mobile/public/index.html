<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Corporate Bank</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/simulator.css" />
  </head>
  <body>
    <div id="root"></div>

    <aside id="simulator" popover="manual" aria-labelledby="device-name">
      <strong id="device-name"></strong>
      <p>Each open tab is a separate phone, so open another tab to be a second user.</p>
      <p>It unlocks with <b id="demo-pin"></b>. Texts sent to it appear in the dev console and the terminal.</p>
      <label><input type="checkbox" name="isAirplaneMode" /> Airplane mode</label>
      <label><input type="checkbox" name="isRooted" /> Simulate root access</label>
    </aside>

    <template id="pin-dialog">
      <dialog aria-labelledby="pin-title">
        <form method="dialog">
          <h2 id="pin-title">Confirm it's you</h2>
          <p id="pin-reason"></p>
          <label>
            Device PIN
            <input type="password" inputmode="numeric" autocomplete="one-time-code" aria-describedby="pin-hint" />
          </label>
          <p id="pin-hint" aria-live="polite"></p>
          <div class="buttons">
            <button type="button" value="cancel">Cancel</button>
            <button value="confirm">Confirm</button>
          </div>
        </form>
      </dialog>
    </template>

    <template id="settings-dialog">
      <dialog aria-labelledby="settings-title">
        <form method="dialog">
          <h2 id="settings-title">System settings</h2>
          <p>A phone opens its settings here. In a browser, allow the camera from the address bar, then reload.</p>
          <div class="buttons"><button value="confirm">OK</button></div>
        </form>
      </dialog>
    </template>
  </body>
</html>
