@font-face {
  font-family: Fraunces-Bold;
  src: url('../assets/fonts/Fraunces-Bold.ttf');
}
@font-face {
  font-family: PlusJakartaSans-Regular;
  src: url('../assets/fonts/PlusJakartaSans-Regular.ttf');
}
@font-face {
  font-family: PlusJakartaSans-SemiBold;
  src: url('../assets/fonts/PlusJakartaSans-SemiBold.ttf');
}
@font-face {
  font-family: PlusJakartaSans-Bold;
  src: url('../assets/fonts/PlusJakartaSans-Bold.ttf');
}

html {
  height: 100%;
  color-scheme: light dark;
  background: var(--color-surface-muted);
}

body,
#root {
  display: flex;
  width: 100%;
  height: 100%;
  overflow: hidden;
}

/* A wide window shows the app at phone size. The transform makes the body the
   containing block of dialogs, which are fixed-position children of it. */
@media (min-width: 600px) {
  html:not(.tablet) {
    display: grid;
    place-items: center;
    overflow: hidden;
  }

  html:not(.tablet) body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    border-radius: 36px;
    box-shadow:
      0 0 0 1px var(--color-border),
      0 24px 60px rgb(33 24 19 / 0.2);
    transform: translateZ(0);
  }

  html:not(.tablet) #root {
    padding: 12px 0 8px;
    background: var(--color-background);
  }
}

* {
  scrollbar-width: none;
}

/* The app draws its own focus border around inputs. */
input,
textarea {
  outline: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* The picker library renders a select where iOS shows its wheel. */
select {
  height: 52px;
  padding: 0 12px;
  border: 1px solid var(--color-border);
  border-radius: 14px;
  background: var(--color-surface);
  color: var(--color-foreground);
  font: 16px PlusJakartaSans-Regular;
}
