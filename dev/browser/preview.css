/* A desktop browser has no safe area. This gives the element that measures it the insets of a phone. */
body > div[style*='safe-area-inset-top'] {
  padding-top: 47px !important;
  padding-bottom: 24px !important;
}

/* A phone draws no scrollbar gutter, and no outline round a focused field. */
* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

.phone-stage {
  display: grid;
  flex: 1;
  place-items: center;
  background: radial-gradient(circle at 50% 30%, #16405a, #060b10 75%);
}

.phone-frame {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #02050a;
  border-radius: 48px;
  box-shadow:
    0 0 0 1px #34485b,
    0 30px 80px #000a;
}

.system-banner {
  position: fixed;
  inset: 12px 12px auto;
  z-index: 100000;
  display: grid;
  gap: 2px;
  padding: 12px 16px;
  border-radius: 20px;
  background: #2b3642f2;
  box-shadow: 0 8px 24px #0006;
  color: #fff;
  font:
    14px/1.35 system-ui,
    sans-serif;
  cursor: pointer;
}

/* The browser's own dragging of an image would cancel a pan gesture. */
img {
  -webkit-user-drag: none;
}
