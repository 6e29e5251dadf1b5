<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <title>%WEB_TITLE%</title>
    <style>
      /* These repeat src/styles/palette.ts, because they apply before the bundle runs. */
      :root {
        color-scheme: light dark;
        --background: #f2f4f7;
        --primary: #0a6eb4;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #0c151e;
          --primary: #62b6f2;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: var(--background);
      }
      #root {
        display: flex;
      }
      [role]:focus-visible {
        outline: 2px solid var(--primary);
        outline-offset: 2px;
      }
      /* A tab fills its strip, which would clip an outline outside it. */
      [role='tab']:focus-visible {
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use Pinnie.</noscript>
    <div id="root"></div>
  </body>
</html>
