html,
body,
#root {
  height: 100%;
  margin: 0;
}

html,
#root {
  overflow: hidden;
}

#root {
  position: relative;
  display: flex;
}

#panel {
  display: none;
}

/* Like a phone, break a word that is wider than its container. This selects each Text. */
:where([dir='auto']) {
  overflow-wrap: anywhere !important;
}

/* A browser scrolls a sheet's `overflow: hidden` container to reveal an element; a phone does not. */
[role='dialog'] > div > [style*='overflow'] {
  overflow: clip !important;
}

/* Safe-area insets are measured on an element that is padded with env(safe-area-inset-*). */
[style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}

@media (max-height: 700px) {
  [style*='safe-area-inset-top'] {
    padding: 20px 0 0 !important;
  }
}

/* In a desktop window the body is the phone's screen, and the panel stands beside it. */
@media (min-width: 760px) {
  html {
    display: grid;
    place-content: center;
    color-scheme: light dark;
    background: light-dark(#dcd7cd, #2b363b);
  }

  body {
    width: 390px;
    height: min(844px, 100vh - 40px);
    margin-right: 300px;
    border-radius: 44px;
    box-shadow:
      0 0 0 9px #050a0c,
      0 24px 60px rgb(0 0 0 / 30%);
    /* Makes the body the containing block of fixed-position modals. */
    transform: translateZ(0);
  }

  #root {
    border-radius: inherit;
    isolation: isolate;
  }

  #panel {
    display: block;
    position: absolute;
    top: 50%;
    left: calc(100% + 52px);
    width: 248px;
    transform: translateY(-50%);
    font: 14px/20px system-ui;
    color: light-dark(#1f2a2e, #f1eee9);
  }

  #panel h1 {
    margin: 0;
    font-size: 20px;
  }

  #panel label {
    display: grid;
    gap: 4px;
    margin-top: 14px;
    font-weight: 600;
  }

  #panel select {
    padding: 9px;
    border: none;
    border-radius: 10px;
    background: light-dark(#fff, #1e3038);
    font: 14px system-ui;
  }
}
