:root {
  color-scheme: light dark;
  --fill: #1e5fa8;
  --primary: light-dark(#1e5fa8, #5aa2ee);
  --ground: light-dark(#f1f3f6, #0a0f1e);
  --card: light-dark(#ffffff, #111827);
  --border: light-dark(#e0e0e0, #1e3a5f);
  --text: light-dark(#0a0f1e, #ecf0f1);
  --muted: light-dark(#5b6678, #94a3b8);
  --success: light-dark(#15803d, #4ade80);
  --error: light-dark(#c62828, #f87171);
  --warning: light-dark(#b45309, #fbbf24);
  --tint: color-mix(in srgb, var(--primary) 10%, transparent);
}

* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
body {
  background: var(--ground);
  color: var(--text);
  font:
    14px/1.45 system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 20px;
}
h1 span {
  color: var(--muted);
  font-weight: 400;
}
h2 {
  color: var(--muted);
  font-size: 12px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
h3 {
  font-size: 15px;
}
ul {
  list-style: none;
  padding: 0;
}
a {
  color: inherit;
  text-decoration: none;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}

button,
input,
select {
  min-height: 34px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--card);
  color: inherit;
  font: inherit;
}
button {
  color: var(--primary);
  cursor: pointer;
  font-weight: 600;
  white-space: nowrap;
  flex: none;
}
button:hover {
  background: var(--tint);
}
button:disabled {
  cursor: default;
  opacity: 0.55;
}
button.primary,
button[aria-pressed='true'] {
  border-color: var(--fill);
  background: var(--fill);
  color: #fff;
}
label {
  display: grid;
  gap: 2px;
  color: var(--muted);
  font-size: 12px;
}
label > * {
  width: 100%;
  color: var(--text);
  font-size: 14px;
}

main {
  display: grid;
  grid-template: 'phone head head' auto 'phone tools side' minmax(0, 1fr) / 406px minmax(0, 1fr) 350px;
  gap: 12px 16px;
  max-width: 1600px;
  height: 100vh;
  margin: auto;
  padding: 16px;
}
header {
  grid-area: head;
}
header img {
  border-radius: 10px;
}
.tools {
  grid-area: tools;
}
.side {
  grid-area: side;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-height: 0;
}
.row {
  display: flex;
  align-items: center;
  gap: 8px;
}
.wrap {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.grow {
  flex: 1;
}
.muted {
  color: var(--muted);
  font-size: 13px;
}

.phone {
  grid-area: phone;
  height: min(860px, 100%);
  overflow: hidden;
  border: 8px solid light-dark(#0a0f1e, #2b3648);
  border-radius: 32px;
  background: var(--card);
  box-shadow: 0 12px 32px #0a0f1e26;
}
.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}
.building {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 8px;
  height: 100%;
  padding: 40px;
  background: var(--fill);
  color: #fff;
  text-align: center;
}
.building img {
  animation: breathe 1.1s ease-in-out infinite alternate;
}
@keyframes breathe {
  to {
    scale: 0.9;
  }
}

.card {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card);
}
.card.grow {
  min-height: 0;
  overflow-y: auto;
}
.list > li {
  display: grid;
  gap: 6px;
  padding: 12px 0;
  border-top: 1px solid var(--border);
}
.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 2px;
  padding: 3px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--card);
}
.choices button {
  flex: 1 1 auto;
  border: 0;
  padding: 0 8px;
}
.choices button::first-letter {
  text-transform: uppercase;
}
.notice {
  padding: 6px 12px;
  border-radius: 12px;
  background: color-mix(in srgb, var(--error) 10%, var(--card));
  color: var(--error);
  white-space: pre-line;
}

.copy {
  display: grid;
  padding: 3px 10px;
  border: 0;
  background: var(--ground);
  color: var(--text);
  text-align: left;
}
.copy small {
  color: var(--muted);
  font-size: 12px;
  font-weight: 400;
}
.message .copy {
  background: var(--tint);
  color: var(--primary);
  font-size: 20px;
}
.message p {
  white-space: pre-line;
}

.badge {
  flex: none;
  padding: 1px 8px;
  border-radius: 8px;
  background: color-mix(in srgb, currentColor 8%, transparent);
  color: var(--error);
  font-size: 12px;
  font-weight: 600;
}
.badge.settled,
.badge.enabled,
.badge.received,
.badge.paid {
  color: var(--success);
}
.badge.pending,
.badge.returned {
  color: var(--warning);
}

.fields {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 10px;
}
.codes {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(130px, 1fr));
  gap: 12px;
}
.codes img {
  width: 100%;
  aspect-ratio: 1;
  border: 1px solid var(--border);
  border-radius: 12px;
}
.codes a:hover img {
  border-color: var(--primary);
}
.codes h3 {
  font-size: 13px;
}

@media (max-width: 1180px) {
  main {
    grid-template: 'head head' auto 'phone side' 860px 'tools tools' auto / 406px minmax(0, 1fr);
    height: auto;
  }
}
@media (max-width: 760px) {
  main {
    grid-template: 'head' auto 'phone' 860px 'side' 700px 'tools' auto / minmax(0, 406px);
    justify-content: center;
  }
  header.row {
    flex-wrap: wrap;
  }
}
