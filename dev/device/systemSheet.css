.system-sheet {
  color-scheme: light dark;
  box-sizing: border-box;
  width: 100%;
  max-width: 480px;
  margin: auto auto 0;
  padding: 20px 16px;
  border: 0;
  border-radius: 24px 24px 0 0;
  font:
    15px/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
.system-sheet::backdrop {
  background: rgb(0 0 0 / 50%);
}
.system-sheet h2 {
  margin: 0 0 12px;
  font-size: 17px;
}
.system-sheet section {
  padding: 14px;
  border-radius: 14px;
  background: rgb(128 128 128 / 14%);
}
.system-sheet img {
  display: block;
  max-width: 100%;
  max-height: 240px;
  margin: 0 auto 12px;
}
.system-sheet p {
  margin: 4px 0 0;
  white-space: pre-wrap;
}
.system-sheet footer {
  display: flex;
  gap: 12px;
  margin-top: 16px;
}
.system-sheet footer > * {
  flex: 1;
  padding: 14px;
  border: 0;
  border-radius: 25px;
  background: rgb(128 128 128 / 14%);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.system-sheet footer > .main {
  background: CanvasText;
  color: Canvas;
}
