<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Moggy preview</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Ionicons;
        src: url('../../node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
      }
      /* The last system font in react-native-web's list, for machines that have none of them. */
      @font-face {
        font-family: Roboto;
        font-weight: 100 900;
        src: url('../../node_modules/@fontsource-variable/inter/files/inter-latin-opsz-normal.woff2');
      }
      html,
      body,
      #root {
        display: flex;
        flex: 1;
        height: 100%;
        min-width: 0;
        margin: 0;
        overflow: hidden;
      }
      input,
      textarea {
        outline: none;
      }
      /* A phone applies a switch's thumbColor in both positions; react-native-web only when off. */
      div:has(+ input[role='switch']:checked) {
        background-color: #f0f0f0 !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
