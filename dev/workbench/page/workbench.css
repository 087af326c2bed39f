:root {
  color-scheme: light dark;
  --accent: light-dark(#0a72b2, #1da1f2);
  --border: light-dark(#e5e7eb, #2f3336);
  --card: light-dark(#fff, #16181c);
  --secondary: light-dark(#536471, #8b98a5);
  background: light-dark(#f9fafb, #0a0a0a);
  font:
    14px/20px Roboto,
    system-ui,
    sans-serif;
}
body {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  margin: 24px;
}
iframe {
  position: sticky;
  top: 24px;
  width: 390px;
  height: min(844px, 100vh - 64px);
  border: 8px solid #2f3336;
  border-radius: 36px;
}
main {
  display: grid;
  flex: 1;
  gap: 16px;
  min-width: 320px;
  max-width: 620px;
}
h1,
h2,
h3,
p {
  margin: 0;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 20px;
  font-weight: 800;
}
h2 {
  font-size: 16px;
}
h3 {
  font-size: 15px;
}
p {
  color: var(--secondary);
}
section,
article {
  display: grid;
  gap: 12px;
}
section {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}
article {
  gap: 8px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}
.switches {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(250px, 1fr));
  gap: 8px 16px;
}
label {
  display: flex;
  align-items: center;
  gap: 6px;
}
input,
select,
button {
  font: inherit;
  accent-color: var(--accent);
}
input:not([type]),
select {
  padding: 6px 8px;
  border: 1px solid var(--secondary);
  border-radius: 8px;
}
input:not([type]) {
  width: 110px;
}
button {
  padding: 6px 14px;
  border: 1px solid var(--accent);
  border-radius: 99px;
  background: none;
  color: var(--accent);
  font-weight: 700;
  cursor: pointer;
}
button.main {
  background: var(--accent);
  color: var(--card);
}
output {
  color: var(--accent);
  font: 700 28px/34px monospace;
  letter-spacing: 4px;
}
@media (width < 820px) {
  iframe {
    position: static;
  }
}
