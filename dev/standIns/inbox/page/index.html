<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Lapel inbox</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="inbox.css" />
    <script type="module" src="inbox.js"></script>
  </head>
  <body>
    <aside>
      <header>
        <h1>Lapel inbox</h1>
        <p id="status" role="status"></p>
        <input
          id="search"
          type="search"
          aria-label="Search"
          placeholder="Search by person or subject"
        />
        <nav aria-label="Kind">
          <button data-tray="mail">Mail <span></span></button>
          <button data-tray="pushes">Pushes <span></span></button>
        </nav>
      </header>
      <ol id="list"></ol>
    </aside>
    <main>
      <section id="empty">
        <h2>Nothing here yet</h2>
        <p>Ask for a sign-in code in the app, and it appears here at once.</p>
      </section>
      <article id="reader" hidden>
        <header>
          <div>
            <h2 id="title"></h2>
            <p id="details"></p>
          </div>
          <output id="code" aria-label="Sign-in code"></output>
        </header>
        <iframe
          id="html"
          title="Message"
          sandbox="allow-popups allow-popups-to-escape-sandbox"
        ></iframe>
        <pre id="text"></pre>
      </article>
    </main>
    <template id="row">
      <li>
        <button><b></b><time></time><span></span><small></small></button>
      </li>
    </template>
  </body>
</html>
