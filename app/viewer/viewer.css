@import 'pdfjs-dist/legacy/web/pdf_viewer.css';

/* The app's own ground shows through, so the page needs no theme. */
:root {
  color-scheme: normal;
  -webkit-text-size-adjust: none;
}

body {
  margin: 0;
}

#scroller {
  position: absolute;
  inset: 0;
  overflow: auto scroll;
  overscroll-behavior: contain;
  touch-action: pan-x pan-y;
  scrollbar-color: #85837e transparent;
  outline-offset: -2px;
}

.pdfViewer {
  padding: 0 8px;
}

.pdfViewer .page {
  margin: 8px auto;
  border: 0;
  box-shadow: 0 0 0 1px rgb(0 0 0 / 12%);
}

.highlights {
  position: absolute;
  inset: 0;
  z-index: 1;
  mix-blend-mode: multiply;
  pointer-events: none;
}

.highlights mark {
  position: absolute;
  margin: -1px;
  border-radius: 1px;
  background: #ffe566;
}

.highlights mark[aria-current] {
  background: #ffb84d;
  outline: 2px solid #8a1c2b;
}
