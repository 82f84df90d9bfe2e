.panel,
.table-frame {
  border: 1px solid var(--line);
  border-radius: var(--radius-large);
  background: var(--white);
}
.panel {
  padding: var(--space-3) var(--space-4) var(--space-4);
}

.pill {
  display: inline-flex;
  align-items: center;
  gap: 3px;
  padding: 1px var(--space-2);
  border-radius: 10px;
  background: var(--tint);
  color: var(--tone);
  font-size: var(--size-small);
  font-weight: 600;
  svg.lucide {
    width: 12px;
    height: 12px;
  }
}

.notice {
  display: flex;
  align-items: center;
  gap: var(--space-2);
  padding: var(--space-2) var(--space-3);
  border-radius: var(--radius);
  background: var(--tint);
  color: var(--tone);
  a {
    color: inherit;
    font-weight: 600;
  }
}

.table-frame {
  position: relative;
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 7px var(--space-3);
  text-align: left;
}
th {
  color: var(--text-muted);
  font-size: var(--size-small);
  font-weight: 600;
  white-space: nowrap;
}
tbody tr {
  position: relative;
  border-top: 1px solid var(--line);
  &:is(:hover, :focus-within) {
    background: var(--ground);
  }
}
.reference {
  color: var(--navy-light);
  font-weight: 700;
  white-space: nowrap;
}
/* A row of the queue opens its application from anywhere. */
tr:has(.names) .reference::after {
  content: '';
  position: absolute;
  inset: 0;
}
.names {
  font-weight: 500;
  overflow-wrap: anywhere;
}
td :is(.names, .exact) {
  overflow-wrap: normal;
}

.entries > li {
  padding: var(--space-2) 0;
  border-top: 1px solid var(--line);
  &:last-child {
    padding-bottom: 0;
  }
}

.difference {
  display: flex;
  flex-wrap: wrap;
  gap: 0 var(--space-2);
  .exact {
    font-weight: 500;
  }
  del,
  ins {
    padding: 0 1px;
    border-radius: 3px;
    font-weight: 700;
    white-space: pre-wrap;
  }
  /* A line through the old characters would hide the very stroke that tells 0 from O. */
  del {
    background: var(--bad-tint);
    color: var(--bad);
    text-decoration: underline dotted;
  }
  ins {
    background: var(--good-tint);
    color: var(--good);
    text-decoration: underline 2px;
  }
}

.empty {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 6px;
  padding: 64px var(--space-4);
  text-align: center;
}
.tile {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: var(--radius-large);
  background: var(--accent-tint);
  color: var(--orange);
  svg.lucide {
    width: 22px;
    height: 22px;
  }
}
.loading {
  padding: var(--space-6);
  border-radius: var(--radius);
  color: var(--text-muted);
  text-align: center;
  animation: pulse 0.8s infinite alternate;
}
@keyframes pulse {
  to {
    background: var(--plain-tint);
  }
}

dialog {
  width: min(480px, 92vw);
  padding: var(--space-6);
  border: 0;
  border-radius: var(--radius-large);
  color: var(--text);
  text-align: start;
  &[data-wide] {
    width: min(900px, 92vw);
  }
  &::backdrop {
    background: var(--backdrop);
  }
  h2 {
    font-size: 1.1rem;
  }
}

@media (width < 860px) {
  th,
  td {
    padding-inline: 6px;
    &:first-child {
      padding-left: var(--space-3);
    }
  }
  .arrival span {
    display: block;
  }
}
