<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      :root :placeholder-shown,
      :root ::placeholder {
        color: rgb(var(--quiet));
      }
      :root :focus-visible {
        outline: 2px solid rgb(var(--link));
        outline-offset: 2px;
      }
      :root [data-screen]:focus-visible {
        outline: none;
      }
      :root :is(input, textarea):focus-visible {
        outline-offset: -1px;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
