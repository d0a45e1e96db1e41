<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Onemat</title>
    <link rel="icon" href="/icons/favicon.png" />
    <link rel="stylesheet" href="/page.css" />
    <script type="module" src="/panel.js"></script>
  </head>
  <body>
    <main>
      <div id="phone"></div>
      <div class="beside">
        <header>
          <img src="/icons/icon.png" alt="" width="56" height="56" />
          <h1>Onemat</h1>
          <p>The two apps, each with its own storage, talking over a stand-in link.</p>
        </header>
        <div class="strap"><div id="watch" data-face="round"></div></div>
      </div>
      <form autocomplete="off" aria-label="Conditions">
        <fieldset>
          <legend>Link</legend>
          <label class="check"><input id="in-range" type="checkbox" checked /> Watch in range</label>
          <label class="check"><input id="flaky" type="checkbox" /> Flaky link</label>
        </fieldset>
        <fieldset>
          <legend>Events</legend>
          <button id="kill-phone" type="button">Kill phone app</button>
          <button id="kill-watch" type="button">Kill watch app</button>
          <button id="reinstall" type="button">Reinstall phone app</button>
          <button id="call" type="button">Incoming call</button>
          <button id="next-day" type="button">Next day</button>
          <button id="sample" type="button">Add sample history</button>
        </fieldset>
        <fieldset>
          <legend>Devices and services</legend>
          <label for="speed">Speed</label>
          <select id="speed">
            <option value="1">1×</option>
            <option value="10">10×</option>
            <option value="60">60×</option>
          </select>
          <label for="language">Language</label>
          <select id="language">
            <option value="en">English</option>
            <option value="ja">日本語</option>
            <option value="zh">中文</option>
          </select>
          <label for="face">Watch face</label>
          <select id="face">
            <option value="round">Round</option>
            <option value="rectangular">Rectangular</option>
          </select>
          <label for="health">Health access</label>
          <select id="health">
            <option value="granted">Granted</option>
            <option value="denied">Denied</option>
            <option value="failing">Failing</option>
          </select>
          <label for="store">Store</label>
          <select id="store">
            <option value="succeeds">Succeeds</option>
            <option value="cancels">Cancels</option>
            <option value="pending">Pending</option>
            <option value="fails">Fails</option>
            <option value="hangs">Hangs</option>
            <option value="offline">Offline</option>
          </select>
          <label for="sink">Usage sink</label>
          <select id="sink">
            <option value="works">Works</option>
            <option value="fails">Fails</option>
            <option value="slow">Slow</option>
          </select>
        </fieldset>
        <section>
          <h2>Health entries</h2>
          <ul id="health-entries" tabindex="0"></ul>
          <h2>Usage counts sent</h2>
          <ul id="usage-events" tabindex="0"></ul>
        </section>
      </form>
    </main>
  </body>
</html>
