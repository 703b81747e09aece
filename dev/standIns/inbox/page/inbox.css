@font-face {
  font-family: Roboto;
  src: url('fonts/Roboto-Regular.ttf');
}
@font-face {
  font-family: Roboto;
  font-weight: 700;
  src: url('fonts/Roboto-SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  --accent: light-dark(#027a6e, #03b0a2);
  --tint: light-dark(#e0f5f3, #062e2b);
  --page: light-dark(#ffffff, #0b141a);
  --field: light-dark(#f0f2f5, #1f2c33);
  --text: light-dark(#0b141a, #ffffff);
  --secondary: light-dark(#5b6b75, #9aaab4);
  --border: light-dark(#e6e6e6, #2a3942);
}

* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
[hidden] {
  display: none !important;
}
body {
  display: grid;
  grid-template: 100dvh / 380px 1fr;
  background: var(--page);
  color: var(--text);
  font:
    15px/1.4 Roboto,
    sans-serif;
}
button,
input {
  border: 0;
  background: var(--field);
  color: inherit;
  font: inherit;
}
button {
  cursor: pointer;
}
h1,
h2 {
  font-size: 22px;
}
p,
time,
small {
  color: var(--secondary);
  font-size: 13px;
}

aside {
  display: flex;
  flex-direction: column;
  border-right: 1px solid var(--border);
}
header {
  padding: 20px;
  border-bottom: 1px solid var(--border);
}
input {
  width: 100%;
  margin: 16px 0 12px;
  padding: 12px 16px;
  border-radius: 24px;
}
nav button {
  padding: 8px 16px;
  border-radius: 20px;
  font-weight: 700;
}
nav [aria-pressed='true'] {
  background: var(--tint);
  color: var(--accent);
}

ol {
  overflow-y: auto;
  padding: 0;
  list-style: none;
}
li button {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 2px 12px;
  width: 100%;
  padding: 12px 20px;
  border-bottom: 1px solid var(--border);
  background: none;
  text-align: left;
}
li button:hover {
  background: var(--field);
}
li button[aria-current='true'] {
  background: var(--tint);
}
li button > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
li :is(span, small) {
  grid-column: 1 / -1;
}

#empty {
  display: grid;
  place-content: center;
  gap: 6px;
  height: 100%;
  padding: 20px;
  text-align: center;
}
article {
  display: flex;
  flex-direction: column;
  height: 100%;
}
article header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
output:not(:empty) {
  padding: 6px 16px;
  border-radius: 12px;
  background: var(--tint);
  color: var(--accent);
  font-size: 27px;
  font-weight: 700;
  letter-spacing: 4px;
  user-select: all;
}
iframe {
  flex: 1;
  border: 0;
  background: white;
}
pre {
  overflow: auto;
  padding: 20px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

@media (max-width: 720px) {
  body {
    grid-template: 50dvh 100dvh / 1fr;
  }
}
