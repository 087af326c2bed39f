button,
input,
select {
  min-height: var(--size-target);
  color: inherit;
  font-family: inherit;
}

button,
select,
label.row,
[role='switch'] {
  cursor: pointer;
}

.button {
  padding-inline: var(--space-xxl);
  border: 1px solid transparent;
  border-radius: var(--radius-pill);
  background-color: transparent;
  white-space: nowrap;

  &[data-kind='main'] {
    background-color: var(--accent);
    color: var(--onTone);
  }
  &[data-kind='danger'] {
    background-color: var(--error);
    color: var(--onTone);
  }
  &[data-kind='outlined'] {
    border-color: var(--outline);
  }
  &[data-kind='plain'] {
    padding-inline: var(--space-lg);
    color: var(--accent);
  }
  &:enabled:hover {
    background-image: linear-gradient(var(--pressed), var(--pressed));
  }
  &:enabled:active {
    scale: 0.98;
  }
  &:disabled {
    opacity: 0.5;
    cursor: default;
  }
}

.field {
  display: grid;
  flex: 1 1 9rem;
  gap: var(--space-xs);

  input {
    width: 100%;
    padding-inline: var(--space-md);
    border: 1px solid var(--outline);
    border-radius: var(--radius-input);
    background: var(--input);
    font: 0.875rem var(--monospace);
  }
  ::placeholder {
    color: var(--secondary);
    opacity: 1;
  }
}

.language {
  display: flex;
  align-items: center;
  margin-left: var(--space-sm);

  select {
    border: 0;
    border-radius: var(--radius-input);
    background: var(--page);
    font: inherit;
  }
}

[role='switch'] {
  appearance: none;
  width: 52px;
  min-height: 32px;
  margin: 0;
  padding: 3px;
  border: 1px solid transparent;
  border-radius: var(--radius-pill);
  background: var(--outline);
  forced-color-adjust: none;

  &::before {
    content: '';
    display: block;
    width: 24px;
    height: 24px;
    border-radius: 50%;
    background: white;
    transition: translate 120ms;
  }
  &:checked {
    background: var(--accent);
  }
  &:checked::before {
    translate: 20px;
  }
}
