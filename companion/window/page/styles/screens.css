.hero {
  gap: var(--space-md);
  padding: var(--space-xxl);
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: var(--radius-sheet);
  background: var(--card);

  .summary {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: var(--space-md);
  }
  h1 {
    flex: auto;
  }
  p {
    color: var(--secondary);
  }

  &[data-state='online'] {
    --secondary: var(--onTone);
    --outline: var(--onTone);
    --focus: var(--onTone);
    --accentTint: var(--onTone);
    padding-bottom: 0;
    border: 0;
    background: var(--accent);
    color: var(--onTone);
  }
}

.speeds {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-md);
  margin-top: var(--space-sm);
  font-variant-numeric: tabular-nums;

  div {
    flex: 1 1 13rem;
  }
  dt {
    display: flex;
    align-items: center;
    gap: var(--space-xs);
  }
}

.graph {
  width: calc(100% + 2 * var(--space-xxl));
  height: 64px;
  margin-inline: calc(-1 * var(--space-xxl));
  margin-bottom: var(--space-xl);
  overflow: visible;
  fill: none;
  stroke: currentColor;

  path {
    vector-effect: non-scaling-stroke;
  }
  .area {
    fill: currentColor;
    fill-opacity: 0.16;
    stroke: none;
  }
}

.usage {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xxl);
  padding: var(--space-lg);

  li {
    display: grid;
    flex: 1 1 10rem;
    align-content: start;
    gap: var(--space-xs);
  }
  .meter {
    margin-block: var(--space-xs);
  }
}

.intro {
  margin-block: var(--space-sm);
}

.steps {
  --number: 28px;
  display: grid;
  gap: var(--space-xxl);

  > li {
    display: grid;
    grid-template-columns: var(--number) minmax(0, 1fr);
    align-items: center;
    gap: var(--space-xs) var(--space-md);
    counter-increment: step;
  }
  > li::before {
    content: counter(step);
    border-radius: 50%;
    background: var(--accentTint);
    color: var(--accent);
    font-weight: 700;
    line-height: var(--number);
    text-align: center;
  }
  > li > * {
    grid-column: 2;
  }
  .card {
    margin-top: var(--space-sm);
  }

  @media (max-width: 480px) {
    .card {
      grid-column: 1 / -1;
    }
  }
}

.join {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: var(--space-md);
  padding: 0 var(--space-lg) var(--space-lg);

  .notice {
    flex-basis: 100%;
  }
}

.code {
  display: flex;
  gap: var(--space-sm);
  width: min(100%, 26rem);

  code {
    flex: 1;
    padding-block: var(--space-lg);
    border: 1px solid var(--border);
    border-radius: var(--radius-group);
    background: var(--input);
  }
  code:nth-child(3) {
    margin-right: var(--space-md);
  }
}
