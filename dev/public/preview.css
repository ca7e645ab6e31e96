html,
body {
  height: 100%;
  margin: 0;
}
html {
  overflow: hidden;
  background: var(--background);
}
#app {
  display: flex;
  height: 100%;
}
#panel {
  display: none;
}

/* On a phone a covered screen keeps its layout, so its list keeps its rows and scroll offset. */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone draws no focus ring around a text field. */
body > div input {
  outline: none;
}

@media (min-width: 900px) and (min-height: 500px) {
  html {
    display: grid;
    place-items: center;
    background: var(--placeholder);
  }

  /* The body is the phone. Its transform makes it contain the app's fixed-position modals. */
  body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    transform: translateX(-176px);
  }
  body.landscape {
    width: min(844px, 100vw - 400px);
    height: 390px;
  }
  body > div:not(:empty) {
    position: absolute;
    inset: 0;
    clip-path: inset(0 round 28px);
    pointer-events: none;
  }
  body > div > * {
    pointer-events: auto;
  }

  #panel {
    position: absolute;
    top: 0;
    left: calc(100% + 32px);
    display: block;
    box-sizing: border-box;
    width: 320px;
    max-height: 100%;
    padding: 4px 20px 16px;
    overflow-y: auto;
    border-radius: 20px;
    background: var(--surface);
    color: var(--text);
    color-scheme: dark;
    font: 14px/20px 'AtkinsonHyperlegibleNext-Regular';
  }
}

#panel h2 {
  margin: 16px 0 8px;
  font: 15px/20px 'AtkinsonHyperlegibleNext-SemiBold';
}
#panel canvas {
  display: block;
  width: 100%;
  border-radius: 12px;
  background: var(--background);
}
#panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 32px;
}
#panel input {
  width: 18px;
  height: 18px;
  accent-color: var(--accent);
}
#panel select {
  width: 128px;
  padding: 3px 6px;
  border: 0;
  border-radius: 8px;
  background: var(--placeholder);
  font: inherit;
}
