<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Jamabaki</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body {
        height: 100%;
        overflow: hidden;
      }
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        background: #cbd5e1;
      }
      #root {
        display: flex;
        width: 100%;
        height: 100%;
        overflow: clip;
      }
      /* Android's own fonts, where the computer has them. */
      #root *,
      [aria-modal] * {
        font-family:
          Roboto, 'Noto Naskh Arabic UI', 'Noto Naskh Arabic',
          'Noto Sans Devanagari', 'Noto Sans Bengali', system-ui !important;
      }
      #root input,
      #root textarea {
        outline: none;
      }
      /* A browser scrolls a clipped box to a focused field, and a phone does not. */
      #root [style*='overflow: hidden'] {
        overflow: clip !important;
      }
      /* A covered screen keeps its size on a phone. With none, its lists would draw every row. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      #panel {
        display: none;
        width: 340px;
        margin-left: 40px;
        max-height: 95vh;
        overflow: auto;
        font: 14px system-ui;
        color: #0f172a;
      }
      #panel h2 {
        margin: 18px 0 6px;
        font-weight: 700;
      }
      #panel p {
        margin-bottom: 6px;
        padding: 8px 12px;
        border-radius: 10px;
        background: #fff;
        white-space: pre-line;
      }
      #panel b {
        display: block;
      }
      #panel a {
        color: #b05500;
        text-decoration: underline;
      }
      #panel label {
        display: flex;
        gap: 8px;
        padding: 4px 0;
      }
      .calendar {
        padding: 20px;
        border-radius: 16px;
      }
      .calendar input,
      .calendar button {
        padding: 8px;
      }
      @media (min-width: 500px) {
        #root {
          width: 390px;
          height: min(844px, 100vh - 32px);
          border-radius: 28px;
          box-shadow: 0 0 0 8px #0f172a;
        }
      }
      @media (min-width: 800px) {
        #panel {
          display: block;
        }
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <aside id="panel"></aside>
  </body>
</html>
