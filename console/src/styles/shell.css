.entrance {
  display: grid;
  place-items: center;
  min-height: 100vh;
  background: linear-gradient(150deg, var(--navy) 30%, var(--navy-light) 70%, var(--orange) 160%);
  .panel {
    width: min(380px, 92vw);
    padding: var(--space-6);
  }
}

.brand {
  display: flex;
  align-items: center;
  gap: var(--space-2);
  font-weight: 700;
  white-space: nowrap;
  svg.lucide {
    width: 20px;
    height: 20px;
    color: var(--orange);
  }
}

.top-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 var(--space-4);
  padding: 0 var(--space-4);
  background: var(--navy);
  color: var(--white);
  nav {
    display: flex;
    flex: 1;
  }
  a {
    position: relative;
    display: flex;
    align-items: center;
    gap: 6px;
    height: var(--bar-height);
    padding: 0 var(--space-3);
    color: var(--text-on-navy);
    font-weight: 600;
    text-decoration: none;
    &:hover {
      color: var(--white);
    }
    &[aria-current] {
      box-shadow: inset 0 -3px var(--orange);
      color: var(--white);
    }
  }
  :focus-visible {
    outline-color: var(--white);
    outline-offset: -4px;
  }
  .who {
    color: var(--text-on-navy);
  }
}
.badge {
  padding: 0 6px;
  border-radius: 99px;
  background: var(--orange-deep);
  color: var(--white);
  font-size: var(--size-small);
}

.page {
  max-width: 1400px;
  margin: 0 auto;
  padding: var(--space-4);
}

@media (width < 860px) {
  .top-bar .who {
    display: none;
  }
}

#offline {
  position: fixed;
  inset: auto 0 0;
  z-index: 1;
  border-top: 2px solid;
  border-radius: 0;
}
#root:has(#offline) {
  padding-bottom: 40px;
}
