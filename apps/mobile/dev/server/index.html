<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Paperdesk preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /*
       * On a phone a covered screen keeps its layout. React Navigation's web stack collapses it, and
       * a FlashList whose cells measure 0 mounts all of them.
       */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      input:focus,
      textarea:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <p style="margin: auto; font-family: system-ui">
        Building the preview. The first load can take a minute.
      </p>
    </div>
    <script defer src="/apps/mobile/dev/index.bundle?platform=web&dev=true&lazy=false"></script>
  </body>
</html>
