<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#f7f9fb" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#0c111b" />
    <title>Lobbycall</title>
    <!-- Neither this nor the splash is an SVG, for which a browser sets up a whole page during the launch. -->
    <link rel="icon" type="image/png" href="/generated/icons/tab.png" />
    <link rel="apple-touch-icon" href="/generated/icons/touch.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <script>
      // The app's script takes a while to load, and a dark phone must not flash white until then.
      document.documentElement.dataset.scheme =
        localStorage.getItem("lobbycall.scheme") ??
        (matchMedia("(prefers-color-scheme: dark)").matches ? "dark" : "light");
    </script>
    <style>
      html {
        color-scheme: only light;
        background: #f7f9fb;
      }
      html[data-scheme="dark"] {
        color-scheme: dark;
        background: #0c111b;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        /* Korean wraps between words. */
        word-break: keep-all;
        -webkit-font-smoothing: antialiased;
      }
      /* These have no spaces, and wrap between letters. */
      :lang(ja),
      :lang(zh) {
        word-break: normal;
        line-break: strict;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url(/generated/icons/splash.png) center / 96px no-repeat;
      }
      .screens {
        position: relative;
        flex: 1;
        z-index: 0;
      }
      .screen {
        display: flex;
        flex-direction: column;
        position: absolute;
        inset: 0;
        contain: strict;
        background: var(--ground);
      }
      .covered {
        content-visibility: hidden;
        z-index: -1;
      }
      @supports not (content-visibility: hidden) {
        .covered {
          display: none;
        }
      }
      /* As React Native's views and texts start out. `:where` lets every style of the app's win over these. */
      :where(.box) {
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        align-content: flex-start;
        align-items: stretch;
        min-width: 0;
        min-height: 0;
        background-color: transparent;
      }
      :where(.words) {
        text-align: start;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      :where(.box),
      :where(.words) {
        box-sizing: border-box;
        margin: 0;
        padding: 0;
        border: 0 solid black;
      }
      .one-line {
        overflow: hidden;
        text-overflow: ellipsis;
        white-space: nowrap;
        overflow-wrap: normal;
      }
      .few-lines {
        display: -webkit-box;
        -webkit-box-orient: vertical;
        overflow: clip;
        text-overflow: ellipsis;
      }
      .selectable {
        -webkit-user-select: text;
        user-select: text;
      }
      .button:not([aria-disabled]),
      [role="link"] {
        cursor: pointer;
        touch-action: manipulation;
      }
      /* With a layer of its own from the start, dimming it needs no layout. */
      :where(.button) {
        position: relative;
        z-index: 0;
      }
      /* As on a real button, a mouse presses and never selects. Otherwise selecting a switch's words would flip it. */
      div.button {
        -webkit-user-select: none;
        user-select: none;
      }
      .button:active {
        opacity: 0.55;
      }
      .glyph {
        display: inline-block;
        flex: none;
        width: 1em;
        height: 1em;
        font: 1em/1 ionicons;
        letter-spacing: 0;
        -webkit-user-select: none;
        user-select: none;
      }
      textarea {
        field-sizing: content;
      }
      /* Inside the control, where no card clips it, and in two colours, so that it shows on any ground. */
      :focus-visible:not(input, textarea, [tabindex="-1"]) {
        outline: 2px solid #1c2534;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px #fff;
      }
    </style>
  </head>
  <body>
    <noscript
      >Lobbycall needs JavaScript. <span lang="ko">로비콜을 쓰려면 자바스크립트를 켜 주세요.</span></noscript
    >
    <div id="root"></div>
    <!-- Down here, the font does not hold up the first paint. -->
    <link rel="stylesheet" href="/generated/fonts/pretendard.css" />
    <script>
      // The usual letters, and those of the last launch, arrive while the app's script does. Otherwise the first screen
      // is drawn in the system's font and laid out again. That font also stands in for a slice that fails.
      const slices = [...document.fonts];
      const lastNeeded = localStorage.getItem("lobbycall.fontSlices")?.split(",") ?? [];
      Promise.allSettled([
        document.fonts.load("1em PretendardLatin, Pretendard", "Today 05:40 · → ’"),
        ...lastNeeded.map((index) => slices[index]?.load()),
      ]);
    </script>
  </body>
</html>
