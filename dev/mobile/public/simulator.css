html {
  height: 100%;
  overflow: hidden;
  color-scheme: light dark;
  background: light-dark(#e6e8eb, #272b30);
}

body,
#root {
  display: flex;
  flex: 1;
  min-width: 0;
  height: 100%;
  margin: 0;
  overflow: hidden;
}

/* Phones have overlay scroll bars. */
* {
  scrollbar-width: none;
}

#simulator,
dialog {
  border: 0;
  color: light-dark(#121417, #f3f4f5);
  font:
    14px/20px Inter_400Regular,
    system-ui,
    sans-serif;

  p {
    margin: 0;
    color: light-dark(#565d66, #b8bec5);
  }

  strong,
  h2 {
    margin: 0;
    font:
      18px/24px Inter_600SemiBold,
      system-ui,
      sans-serif;
  }
}

#simulator {
  display: none;
  inset: 0 auto 0 calc(50% + 235px);
  width: 220px;
  gap: 12px;
  background: none;
  accent-color: light-dark(#16191d, #f3f4f5);

  label {
    display: flex;
    align-items: center;
    gap: 8px;
    min-height: 24px;
  }
}

@media (min-width: 600px) {
  html {
    display: grid;
    place-items: center;
  }

  body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    border-radius: 28px;
    box-shadow: 0 0 0 8px #000;
    /* Makes the frame the containing block of the app's modals. */
    contain: strict;
  }
}

@media (min-width: 930px) {
  #simulator:popover-open {
    display: grid;
  }
}

dialog {
  width: 264px;
  padding: 24px;
  border-radius: 24px;
  background: light-dark(#fff, #1a1d21);
  text-align: center;

  &::backdrop {
    background: rgb(0 0 0 / 50%);
  }

  form,
  label {
    display: grid;
    gap: 8px;
  }

  label,
  .buttons {
    margin-top: 8px;
  }

  input {
    min-width: 0;
    height: 48px;
    border: 1px solid #7c838b;
    border-radius: 12px;
    background: none;
    font-size: 24px;
    letter-spacing: 8px;
    text-align: center;
  }

  .buttons {
    display: flex;
    gap: 8px;
  }

  button {
    flex: 1;
    height: 48px;
    border: 0;
    border-radius: 24px;
    background: light-dark(#e6e8eb, #272b30);
    color: inherit;
    font:
      16px Inter_500Medium,
      system-ui,
      sans-serif;
    cursor: pointer;
  }

  button[value='confirm'] {
    background: light-dark(#16191d, #f3f4f5);
    color: light-dark(#fff, #121417);
  }
}
