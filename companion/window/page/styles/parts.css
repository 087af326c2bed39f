.icon::before {
  content: attr(data-glyph);
  display: block;
  font: 1.25em/1 Ionicons;
}

.disc {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--size-avatar);
  aspect-ratio: 1;
  border-radius: 50%;
  background: var(--tint);
  color: var(--tone);
  font-size: 17px;
}

.spinner {
  width: 1.2em;
  aspect-ratio: 1;
  border: 0.14em solid;
  border-top-color: transparent;
  border-radius: 50%;
  animation: spin 1s linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

.card {
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--card);
}

.card:not(.usage) > * + * {
  border-top: 1px solid var(--border);
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-md) var(--space-lg);

  .words {
    flex: 1 1 8rem;
  }
  .actions {
    margin-left: auto;
  }
}

.section {
  display: grid;
  gap: var(--space-xs);

  > .spread {
    min-height: var(--size-target);
  }
}

.notice {
  display: flex;
  gap: var(--space-md);
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-group);
  background: var(--tint);

  .icon {
    color: var(--tone);
  }
}

.meter {
  display: flex;
  height: var(--size-meter);
  border-radius: var(--radius-pill);
  background: var(--neutralTint);

  div {
    min-width: var(--size-meter);
    border-radius: inherit;
    background: var(--tone);
  }
}

.state {
  align-items: center;
  gap: var(--space-xxl);
  padding-block: 8vh var(--space-xxl);
  text-align: center;

  .disc {
    width: 72px;
    font-size: 28px;
  }
  .words {
    gap: var(--space-sm);
    max-width: 34rem;
  }
  .actions {
    justify-content: center;
  }
}

dialog {
  width: var(--size-dialog);
  padding: var(--space-xxl);
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--card);
  color: inherit;

  &::backdrop {
    background: var(--scrim);
  }
  .actions {
    justify-content: end;
  }
}
