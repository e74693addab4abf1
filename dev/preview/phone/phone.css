@import '../fonts.css';

:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  --inset-side: 0px;
  color-scheme: dark;
  background: #0a1020;
}

/* A small Android phone. */
@media (max-height: 699px) {
  :root {
    --inset-top: 24px;
    --inset-bottom: 16px;
  }
}

@media (orientation: landscape) {
  :root {
    --inset-top: 0px;
    --inset-bottom: 21px;
    --inset-side: 47px;
  }

  .system-bars .status-bar {
    display: none;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

/* On a phone, a screen that another one covers keeps its layout. The web stack removes it. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone draws no outline around a focused field. */
input,
textarea {
  outline: none;
}

/* A page cannot set env(safe-area-inset-*), so this overrides the padding that is read from it. */
[style*='safe-area-inset'] {
  padding: var(--inset-top) var(--inset-side) var(--inset-bottom) !important;
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 10000;
  color: #f4f7ff;
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 28px 0 32px;
  font: 15px 'Barlow-SemiBold';
}

.status-bar span:last-child {
  display: flex;
  gap: 4px;
}

.home-indicator {
  position: absolute;
  bottom: 6px;
  left: calc(50% - 60px);
  width: 120px;
  height: 4px;
  border-radius: 2px;
  background: rgb(244 247 255 / 50%);
}
