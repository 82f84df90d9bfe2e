button,
input,
textarea,
::file-selector-button {
  color: inherit;
  font-family: inherit;
  font-size: inherit;
}
button {
  cursor: pointer;
}

.button,
::file-selector-button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: var(--control-height);
  padding: 0 var(--space-3);
  border: 1px solid var(--line-strong);
  border-radius: var(--radius);
  background: var(--white);
  color: var(--text);
  font-weight: 600;
  text-decoration: none;
}
.button {
  &:hover {
    background: var(--plain-tint);
  }
  &:active {
    translate: 0 1px;
  }
  &[data-kind='primary'] {
    border-color: transparent;
    background: var(--orange-deep);
    color: var(--white);
    &:hover {
      background: var(--orange-pressed);
    }
  }
  &[data-kind='danger'] {
    border-color: currentColor;
    color: var(--bad);
  }
  &[data-kind='on-dark'] {
    border-color: transparent;
    background: none;
    color: var(--white);
  }
  &[data-kind='chip'] {
    min-height: 26px;
    padding: 0 10px;
    border-color: var(--line);
    border-radius: 99px;
    font-size: var(--size-small);
    font-weight: 500;
  }
  &[aria-disabled='true'],
  &[aria-disabled='true']:hover {
    border-color: var(--line);
    background: var(--plain-tint);
    color: var(--text-muted);
    cursor: not-allowed;
  }
  &[aria-busy='true'] svg {
    animation: spin 1s linear infinite;
  }
}
@keyframes spin {
  to {
    rotate: 1turn;
  }
}

.action {
  display: flex;
  align-items: center;
  gap: var(--space-2);
}

fieldset {
  border: 0;
}
legend,
.field label {
  padding: 0;
  color: var(--text-label);
  font-weight: 600;
}
legend {
  margin-bottom: 6px;
}
.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-1);
}
.field :is(input, textarea),
.search input {
  width: 100%;
  min-height: var(--control-height);
  padding: 6px 10px;
  border: 1px solid var(--line-strong);
  border-radius: var(--radius);
  background: var(--white);
  &:focus {
    outline: 2px solid var(--orange);
    outline-offset: -1px;
  }
  &[aria-invalid='true'] {
    border-color: var(--bad);
  }
}
.field textarea {
  min-height: 72px;
  max-height: 30vh;
  resize: vertical;
  field-sizing: content;
}
.field input[type='file'] {
  padding: var(--space-2);
  border-style: dashed;
  background: var(--ground);
}
::file-selector-button {
  margin-right: var(--space-2);
}
.field-help {
  display: flex;
  flex-wrap: wrap;
  gap: 0 var(--space-2);
  color: var(--bad);
  font-size: var(--size-small);
  &:empty {
    display: none;
  }
}

.choice {
  display: flex;
  align-items: center;
  gap: var(--space-3);
  padding: var(--space-2) var(--space-3);
  border: 1px solid var(--line);
  border-radius: var(--radius);
  background: var(--white);
  cursor: pointer;
  input {
    flex: none;
    width: 18px;
    height: 18px;
    margin: 0;
    accent-color: var(--orange-deep);
  }
  &:has(:checked) {
    border-color: var(--orange);
  }
}

.search {
  position: relative;
  flex: 1 1 240px;
  max-width: 340px;
  margin-left: auto;
  svg {
    position: absolute;
    top: 9px;
    left: 10px;
    color: var(--orange);
  }
  input {
    padding-left: 32px;
  }
}

.segments {
  display: flex;
  padding: 3px;
  border-radius: 10px;
  background: var(--plain-tint);
  a {
    padding: var(--space-1) var(--space-4);
    border-radius: var(--radius);
    color: var(--text-muted);
    font-weight: 600;
    text-decoration: none;
  }
  [aria-current='true'] {
    background: var(--white);
    box-shadow: var(--shadow);
    color: var(--orange-deep);
  }
}

.copy-value {
  position: relative;
  display: inline-flex;
  align-items: center;
  gap: 6px;
  min-width: 0;
  .exact {
    font-weight: 600;
    user-select: all;
  }
  button {
    display: grid;
    flex: none;
    place-items: center;
    width: 26px;
    height: 26px;
    padding: 0;
    border: 0;
    border-radius: 6px;
    background: none;
    color: var(--orange-deep);
    &:hover {
      background: var(--accent-tint);
    }
    &[data-copied='true'] {
      background: var(--good-tint);
      color: var(--good);
    }
  }
}
