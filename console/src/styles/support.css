/* The page fills the window, so that the list and the thread each scroll by themselves. */
#root:has(.support) {
  display: flex;
  flex-direction: column;
  height: 100vh;
  min-height: 520px;
  .page {
    flex: 1;
    width: 100%;
    min-height: 0;
  }
}

.support {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / 290px minmax(0, 1fr) 290px;
  gap: var(--space-3);
  min-height: 0;
  > :is(.empty, .loading, .notice) {
    grid-column: 2 / -1;
  }
  > .panel,
  .inbox {
    overflow-y: auto;
  }
}

.threads {
  border: 1px solid var(--line);
  border-radius: var(--radius-large);
  background: var(--white);
  overflow-y: auto;
  li + li {
    border-top: 1px solid var(--line);
  }
  a {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 2px;
    padding: var(--space-2) var(--space-3);
    color: inherit;
    font-weight: 400;
    text-decoration: none;
    outline-offset: -3px;
    &:hover {
      background: var(--ground);
    }
    &[aria-current] {
      background: var(--ground);
      box-shadow: inset 3px 0 var(--orange);
    }
    &[data-unanswered='true'] .names {
      font-weight: 700;
    }
  }
}
.excerpt {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.conversation {
  display: flex;
  flex-direction: column;
  padding: 0;
}
.thread {
  flex: 1;
  min-height: 120px;
  padding: var(--space-4);
  overflow-y: auto;
  outline-offset: -3px;
}
.composer {
  padding: var(--space-3) var(--space-4);
  border-top: 1px solid var(--line);
}

.message {
  display: grid;
  justify-items: start;
  gap: 2px;
  max-width: 82%;
  p {
    padding: var(--space-2) var(--space-3);
    border-radius: var(--radius-large);
    background: var(--plain-tint);
  }
  &[data-from='operator'] {
    align-self: flex-end;
    justify-items: end;
    p {
      background: var(--navy-light);
      color: var(--white);
    }
  }
}
.happening {
  padding: var(--space-2) var(--space-3);
  border: 1px dashed var(--line-strong);
  border-radius: var(--radius);
}

.facts {
  div {
    display: grid;
    grid-template-columns: 84px minmax(0, 1fr);
    padding: 2px 0;
  }
  dt {
    color: var(--text-muted);
  }
  dd {
    overflow-wrap: anywhere;
  }
}

@media (width < 1050px) {
  #root:has(.support) {
    height: auto;
  }
  .support {
    grid-template: 80vh / 230px minmax(0, 1fr);
    > .conversation + .panel {
      grid-column: 1 / -1;
    }
  }
}
