<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Draftside preview</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Inter-Medium;
        src: url(/assets/assets/fonts/Inter-Medium.ttf);
      }
      @font-face {
        font-family: Inter-SemiBold;
        src: url(/assets/assets/fonts/Inter-SemiBold.ttf);
      }
      @font-face {
        font-family: Inter-ExtraBold;
        src: url(/assets/assets/fonts/Inter-ExtraBold.ttf);
      }
      @font-face {
        font-family: BarlowCondensed-Bold;
        src: url(/assets/assets/fonts/BarlowCondensed-Bold.ttf);
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url(/assets/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf);
      }
      * {
        scrollbar-width: none;
      }
      body {
        margin: 0;
        background: #070b14;
        -webkit-font-smoothing: antialiased;
        text-rendering: geometricPrecision;
      }
      #root {
        display: flex;
        height: 100dvh;
      }
      /* A covered screen keeps its layout, as on a phone. Without one, a virtualised list
         measures its rows as empty and mounts them all. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      #loading {
        margin: auto;
        color: #94a3b8;
        font:
          15px Inter-Medium,
          sans-serif;
      }
    </style>
  </head>
  <body>
    <div id="root"><p id="loading">Bundling Draftside. The first start takes a minute.</p></div>
    <script defer src="/dev/preview/main.bundle?platform=web&dev=true"></script>
  </body>
</html>
