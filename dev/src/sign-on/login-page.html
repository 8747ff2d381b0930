<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <meta name="color-scheme" content="light dark" />
  <title>Kestrel ID</title>
  <style>
    form {
      display: grid;
      gap: 12px;
      max-width: 360px;
      margin: 15vh auto;
      padding: 16px;
      font-family: system-ui, sans-serif;
    }
    input,
    button {
      padding: 12px;
      font: inherit;
    }
  </style>
  <form method="post">
    <h1>Kestrel ID</h1>
    <p>The development identity provider. It accepts any address, without a password.</p>
    <label for="email">Company account</label>
    <input id="email" name="email" type="email" required autofocus />
    <button>Log in</button>
  </form>
</html>
