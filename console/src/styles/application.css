.action-bar {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-2) var(--space-6);
  margin: 0 calc(-1 * var(--space-4));
  padding: var(--space-2) var(--space-4);
  border-bottom: 1px solid var(--line);
  background: var(--ground);
  > .stack {
    gap: 0;
  }
  > .row {
    flex: auto;
  }
  .pill {
    flex: none;
  }
  &:first-child {
    margin-top: calc(-1 * var(--space-4));
  }
  &[data-alarm='true'] {
    border-color: var(--warn);
    background: var(--warn-tint);
  }
}
.complete .action > span {
  flex: none;
  width: 140px;
  line-height: 1.25;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--space-3);
}

.guard {
  padding: var(--space-4);
  border: 2px solid var(--warn);
  border-radius: var(--radius-large);
  background: var(--warn-tint);
  h2 {
    color: var(--warn);
  }
}

.traveller-tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  button {
    display: flex;
    align-items: center;
    gap: var(--space-2);
    padding: 6px var(--space-3);
    border: 1px solid var(--line);
    border-radius: 10px;
    background: var(--white);
    line-height: 1.25;
    text-align: start;
    &[aria-pressed='true'] {
      border-color: var(--orange);
      box-shadow: inset 0 0 0 1px var(--orange);
    }
    &[data-ready='true'] svg {
      color: var(--good);
    }
  }
  strong {
    display: block;
    overflow-wrap: anywhere;
  }
}

.form-row {
  display: grid;
  grid-template-columns: 170px minmax(0, 1fr);
  align-items: center;
  min-height: 28px;
  padding: 0 var(--space-2);
  border-top: 1px solid var(--line);
  dt {
    color: var(--text-muted);
  }
  dd {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 0 var(--space-3);
  }
  &:focus-within {
    background: var(--ground);
  }
  &[data-changed='true'] {
    background: var(--warn-tint);
  }
}

.correction {
  padding: var(--space-3);
  border-left: 3px solid var(--orange);
  border-radius: var(--radius);
  background: var(--ground);
  h3 {
    margin: 0;
  }
}

.pages {
  display: flex;
  gap: var(--space-2);
  overflow-x: auto;
  padding: var(--space-1);
  button {
    flex: none;
    padding: 0;
    border: 1px solid var(--line-strong);
    background: none;
    cursor: zoom-in;
  }
  img {
    display: block;
    height: 150px;
  }
}
.qr-choice {
  img {
    width: 64px;
    height: 64px;
    object-fit: contain;
  }
  .exact {
    display: block;
    max-height: 4.4em;
    overflow: clip;
  }
}

.log li {
  display: grid;
  grid-template-columns: 92px minmax(0, 1fr);
  align-items: baseline;
  padding: 2px 0;
}

@media (width >= 900px) {
  .columns {
    grid-template: auto 1fr / minmax(0, 3fr) minmax(0, 2fr);
    > .beside {
      grid-area: 1 / 2 / 3;
    }
  }
}

.guard .choice {
  flex-wrap: wrap;
  row-gap: 0;
}
