.desk {
  color-scheme: light dark;
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  overflow-y: auto;
  background: light-dark(#dfe3e8, #000);
  color: CanvasText;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

.phone {
  position: relative;
  display: flex;
  width: min(100vw, 430px);
  height: 100vh;
  overflow: clip;
}

.panel,
.system-dialog {
  display: grid;
  gap: 12px;
  width: 260px;
  margin: 16px;
  padding: 16px;
  border-radius: 12px;
  background: light-dark(#fff, #2d2d2d);

  & h2,
  & p {
    margin: 0;
  }

  & button,
  & [type='datetime-local'] {
    box-sizing: border-box;
    width: 100%;
    min-height: 36px;
    font: inherit;
  }

  & .buttons {
    display: flex;
    gap: 8px;
  }
}

.system-backdrop {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 50%);
}
