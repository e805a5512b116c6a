<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FFFFFF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1A1D27" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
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
      .keyboard-open :is(#root, [aria-modal='true']) {
        position: fixed;
        inset: var(--visible-top) 0 auto;
        height: var(--visible-height);
      }
      :root :placeholder-shown,
      :root ::placeholder {
        color: rgb(var(--quiet));
        text-overflow: ellipsis;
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
