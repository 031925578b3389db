<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Alento in development</title>
    <link rel="icon" href="/app/icon.svg" />
    <link rel="stylesheet" href="page.css" />
    <script type="module" src="page.js"></script>
  </head>
  <body>
    <header>
      <img src="/app/icon.svg" alt="" width="44" height="44" />
      <h1>Alento in development</h1>
      <a class="button quiet" href="/app/">Open the app</a>
    </header>
    <main>
      <p id="failure" role="alert" hidden></p>
      <section class="across">
        <h2>Sign in with one click</h2>
        <p>
          Everyone in the demo is fictional. The password of each login is
          <code id="password"></code>. Tabs share one sign-in, so use a private window to be two
          people at once.
        </p>
        <div id="logins" class="row"></div>
      </section>
      <section>
        <h2>Try a call</h2>
        <p>Each side opens under its own host name, so one browser can be both people.</p>
        <div class="row"><button id="start-session">Start a session now</button></div>
        <div id="call" class="row"></div>
      </section>
      <section>
        <h2>Clock</h2>
        <p>The server's time is <strong id="now"></strong>. Moving it runs the work then due.</p>
        <div class="row">
          <button class="quiet" data-hours="1">+1 hour</button>
          <button class="quiet" data-hours="24">+1 day</button>
          <button class="quiet" data-hours="168">+1 week</button>
          <button class="quiet" id="real-time">Real time</button>
        </div>
        <form id="set-clock" class="row">
          <input name="now" type="datetime-local" aria-label="Date and time" required />
          <button>Set</button>
        </form>
      </section>
      <section class="across">
        <h2>Mail</h2>
        <p>
          Everything the server sends, sign-in codes included, arrives here and goes no further.
        </p>
        <div id="mail"><p>Nothing yet.</p></div>
      </section>
    </main>
  </body>
</html>
