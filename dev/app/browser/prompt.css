/* Grey and in the system's typeface, so that nobody takes a stand-in for one of the app's screens. */
.stand-in {
  --ground: light-dark(#fafafa, #26272b);
  --text: light-dark(#1b1c1f, #f1f1f3);
  --muted: light-dark(#5a5d66, #b4b6be);
  --fill: light-dark(#e9eaee, #3a3c42);
  color-scheme: light dark;
  width: calc(100% - 16px);
  max-width: 400px;
  margin: auto auto 8px;
  padding: 0;
  border: 0;
  border-radius: 28px;
  background: var(--ground);
  color: var(--text);
  font:
    15px/1.35 system-ui,
    sans-serif;
}
.stand-in::backdrop {
  background: rgb(0 0 0 / 45%);
}
.stand-in .sheet,
.stand-in form {
  display: grid;
  gap: 8px;
}
.stand-in .sheet {
  padding: 20px;
}
.stand-in h2 {
  margin: 0 0 8px;
  font-size: 19px;
  font-weight: 600;
  text-align: center;
  overflow-wrap: anywhere;
}
.stand-in p,
.stand-in small {
  margin: 0;
  color: var(--muted);
  font-size: 13px;
  font-weight: 400;
}
.stand-in .origin {
  font-size: 12px;
  letter-spacing: 0.06em;
  text-align: center;
  text-transform: uppercase;
}
.stand-in svg {
  width: 72px;
  margin: 0 auto 12px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.stand-in .pair {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}
.stand-in :is(button, select, input) {
  min-height: 48px;
  padding: 8px 14px;
  box-sizing: border-box;
  border: 0;
  border-radius: 16px;
  background: var(--fill);
  color: inherit;
  font: inherit;
}
.stand-in button {
  font-weight: 600;
  cursor: pointer;
}
.stand-in button:active {
  opacity: 0.7;
}
.stand-in button.main {
  background: var(--text);
  color: var(--ground);
}
.stand-in button:has(small) {
  display: grid;
  text-align: start;
}
.stand-in :focus-visible {
  outline: 2px solid var(--muted);
  outline-offset: 2px;
}
.stand-in label {
  display: grid;
  grid-template-columns: 1fr 1fr;
  align-items: center;
  gap: 8px;
}
