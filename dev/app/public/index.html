<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Wellmet</title>
    <style>
      html,
      body {
        height: 100%;
        overflow: hidden;
        background: #dcdbd3;
      }
      /* As wide as a phone. The transform keeps sheets inside that width too. */
      html > body {
        max-width: 430px;
        margin: 0 auto;
        transform: translateX(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* A phone keeps a covered screen laid out, and so its list keeps its place. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
