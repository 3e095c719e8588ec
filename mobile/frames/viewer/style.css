body {
  margin: 0;
  -webkit-tap-highlight-color: transparent;
  -webkit-touch-callout: none;
  -webkit-user-select: none;
  user-select: none;
}

.scroller {
  position: fixed;
  inset: 0;
  overflow: auto;
  overflow-anchor: none;
  overscroll-behavior: contain;
  scrollbar-width: thin;
  touch-action: pan-x pan-y;
}

.column {
  box-sizing: border-box;
  width: calc(var(--zoom, 1) * min(100%, var(--whole-page, 100%) + 16px));
  margin: 0 auto;
  padding: 0 8px;
}

.sheet {
  position: relative;
  overflow: hidden;
  border-radius: 4px;
  background: white;
}

.sheet + .sheet {
  margin-top: 8px;
}

/* A touch ends when its target is replaced, so the target is the sheet and never what is drawn on it. */
.sheet > * {
  position: absolute;
  width: 100%;
  height: 100%;
  pointer-events: none;
}

/* A scanner needs white around a barcode, which a cropped picture of one lacks. */
.sheet > img {
  box-sizing: border-box;
  padding: 12px;
  object-fit: contain;
}
