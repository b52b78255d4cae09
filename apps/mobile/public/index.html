<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Cardfold</title>
    <meta name="description" content="Cards, instalments and a shared household budget in one place." />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#F8FAFC" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#0F172A" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/maskable.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* Screens scroll themselves. The ground is painted here so that it shows before any script runs. */
      body {
        margin: 0;
        overflow: hidden;
        background: #f8fafc;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0f172a;
        }
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Cardfold needs JavaScript. Turn it on for this site, then reload.</noscript>
    <div id="root"></div>
  </body>
</html>
