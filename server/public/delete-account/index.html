<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Delete your Draftside account</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="style.css" />
    <script type="module" src="main.js"></script>
  </head>
  <body>
    <main>
      <p class="brand">Draftside</p>
      <h1>Delete your account</h1>
      <p>
        This erases your email address and your account’s teams, watchlist and alert settings
        straight away. Each phone keeps its own copy, with no link to your address.
      </p>

      <form id="email-form" method="post">
        <label for="email">Email address</label>
        <input id="email" type="email" autocomplete="email" maxlength="254" required />
        <p>We’ll email you a sign-in code to check that it’s you.</p>
        <p role="alert"></p>
        <button>Email me a code</button>
      </form>

      <form id="code-form" method="post" hidden>
        <label for="code">Six-digit code</label>
        <input id="code" inputmode="numeric" autocomplete="one-time-code" maxlength="64" required />
        <p>Enter the code from the email here, not in the app. <a href="./">Start again</a></p>
        <p role="alert"></p>
        <button class="danger">Delete for good</button>
      </form>

      <section id="confirmation" tabindex="-1" hidden>
        <h2>Account deleted</h2>
        <p>Draftside no longer holds an account for that address.</p>
      </section>
    </main>
  </body>
</html>
