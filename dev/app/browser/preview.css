html body {
  display: flex;
  flex-direction: column;
  margin: 0;
}
html #root {
  min-height: 0;
  overflow: hidden;
}

aside {
  max-height: 45%;
  flex-shrink: 0;
  overflow: auto;
  background: #22262b;
  color: #fff;
  font:
    13px/1.4 Rubik-Regular,
    sans-serif;
}
aside section {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  padding: 10px 16px;
}
aside h2,
aside p {
  width: 100%;
  margin: 0;
  overflow-wrap: anywhere;
  white-space: pre-line;
}
aside h2 {
  color: #ebff00;
  font:
    11px Rubik-SemiBold,
    sans-serif;
  letter-spacing: 1px;
  text-transform: uppercase;
}
aside button {
  padding: 7px 12px;
  border: 0;
  border-radius: 8px;
  background: #3b424a;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
aside .alert {
  width: 100%;
  text-align: left;
}
aside .handle {
  position: fixed;
  top: 45%;
  right: 0;
  padding: 10px 1px;
  border-radius: 6px 0 0 6px;
  font-size: 10px;
  writing-mode: vertical-rl;
}
aside .folded {
  display: none;
}

@media (min-width: 900px) {
  html {
    display: grid;
    place-items: center;
    background: #121212;
  }

  /* The transform keeps the app's sheets, which are fixed to the body, inside the phone. */
  html body {
    width: 390px;
    height: min(844px, 100vh - 40px);
    overflow: visible;
    transform: translateX(-180px);
    border-radius: 12px;
    box-shadow: 0 0 0 10px #3b424a;
  }
  html #root {
    border-radius: 12px;
  }
  aside {
    position: absolute;
    top: 0;
    left: calc(100% + 40px);
    width: 320px;
    max-height: 100%;
    border-radius: 12px;
  }
  aside .handle {
    display: none;
  }
  aside .folded {
    display: block;
  }
}
