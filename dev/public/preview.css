html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  display: flex;
  flex-direction: column;
}

#root {
  display: flex;
  flex: 1;
  min-height: 0;
  overflow: clip;
}

/* These rules make the browser lay text out as the phones do. */
#root .text-left {
  text-align: start;
}

#root textarea {
  field-sizing: content;
  resize: none;
}

#root * {
  scrollbar-width: none;
}

#root [tabindex="-1"] {
  outline: none;
}

/* A covered screen keeps its layout, as on the phones. Without it, a list loses its scroll offset. */
#root [aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

#announcements {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

#toolbar:not([hidden]) {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
  padding: 6px 10px;
  background: #2b2b33;
  color: #f6f6f8;
  font:
    12px/1.5 system-ui,
    sans-serif;
}

#toolbar strong {
  display: none;
}

#toolbar button {
  padding: 0.3em 0.8em;
  border-radius: 8px;
  background: #0d7c82;
  cursor: pointer;
}

#toolbar a {
  text-decoration: underline;
}

@media (min-width: 720px) and (min-height: 560px) {
  body:has(#toolbar:not([hidden])) {
    flex-direction: row;
    align-items: center;
    justify-content: center;
    gap: 32px;
    background: #d5d5dc !important;

    #root {
      flex: none;
      width: 390px;
      height: min(844px, 100vh - 32px);
      border-radius: 28px;
      box-shadow: 0 12px 48px #00000033;
    }

    #toolbar {
      flex-direction: column;
      align-items: stretch;
      gap: 14px;
      width: 230px;
      padding: 20px;
      border-radius: 18px;
      font-size: 14px;
    }

    #toolbar strong {
      display: block;
    }
  }
}

/* The card capture measures a font's baseline with an inline image, which Tailwind makes a block. */
body > div > img {
  display: inline-block;
}
