<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'self' file: 'wasm-unsafe-eval'; connect-src 'self' file:; img-src blob:; worker-src blob:; base-uri 'none'; form-action 'none'"
    />
    <title>Paperdesk engine</title>
    <script src="bootstrap.js"></script>
  </head>
  <body></body>
</html>
