@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

* {
  box-sizing: border-box;
}

:where(h1, h2, p, ul, ol, dl, dd) {
  margin: 0;
  padding: 0;
  list-style: none;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    0.9375rem/1.34 'Segoe UI',
    Roboto,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

:root {
  --monospace: ui-monospace, Consolas, 'DejaVu Sans Mono', monospace;
}

code {
  font-family: var(--monospace);
}

:focus-visible {
  outline: 2px solid var(--focus, var(--accent));
  outline-offset: 2px;
}

[data-tone='accent'] {
  --tone: var(--accent);
  --tint: var(--accentTint);
}
[data-tone='success'] {
  --tone: var(--success);
  --tint: var(--successTint);
}
[data-tone='warning'] {
  --tone: var(--warning);
  --tint: var(--warningTint);
}
[data-tone='error'] {
  --tone: var(--error);
  --tint: var(--errorTint);
}
[data-tone='neutral'] {
  --tone: var(--neutral);
  --tint: var(--neutralTint);
}

.secondary {
  color: var(--secondary);
}

.column {
  box-sizing: content-box;
  max-width: var(--size-column);
  margin-inline: auto;
  padding-inline: var(--space-lg);
}

.stack {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
}

.spread,
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);
}

.spread {
  justify-content: space-between;
}

.words {
  display: flex;
  flex-direction: column;
  gap: 2px;
}

main {
  padding-block: var(--space-xxl);
}

footer {
  text-align: center;
}

header {
  border-bottom: 1px solid var(--border);

  .column {
    display: flex;
    align-items: center;
    gap: var(--space-sm);
    min-height: var(--size-tabBar);
    white-space: nowrap;
  }
  .mark {
    flex: none;
    width: 30px;
    fill: var(--accent);
    stroke: var(--accent);
  }
  .computer {
    flex: 1;
    overflow: hidden;
    text-align: end;
    text-overflow: ellipsis;
  }
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before {
    animation: none !important;
    transition: none !important;
  }
}
