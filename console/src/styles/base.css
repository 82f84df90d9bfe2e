* {
  box-sizing: border-box;
}
html {
  scroll-padding-top: 120px;
}
body {
  margin: 0;
  background: var(--ground);
  color: var(--text);
  font: var(--size-body) / 1.45 var(--font);
}
h1,
h2,
h3,
p,
ul,
ol,
dl,
dd,
fieldset {
  margin: 0;
  padding: 0;
}
ul,
ol {
  list-style: none;
}
h1 {
  color: var(--navy);
  font-size: var(--size-title);
  font-weight: 800;
  line-height: 1.2;
}
h2 {
  font-size: var(--size-heading);
  font-weight: 700;
}
h3 {
  margin-bottom: var(--space-1);
  color: var(--navy-light);
  font-size: var(--size-body);
  font-weight: 700;
}
strong {
  font-weight: 600;
}
a {
  color: var(--orange-deep);
  font-weight: 500;
  text-underline-offset: 2px;
}
img {
  max-width: 100%;
}
svg.lucide {
  flex: none;
  width: 16px;
  height: 16px;
  vertical-align: -3px;
}
:focus-visible {
  outline: 2px solid var(--navy-light);
  outline-offset: 2px;
}
[tabindex='-1']:focus {
  outline: none;
}
[hidden] {
  display: none !important;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: var(--space-3);
  min-width: 0;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-2) var(--space-3);
}
.tight {
  gap: 6px;
}
.between {
  justify-content: space-between;
}
.centre {
  justify-content: center;
}
.end {
  justify-content: flex-end;
}
.grow {
  flex: 1;
  min-width: 0;
}

.muted {
  color: var(--text-muted);
}
.error {
  color: var(--bad);
}
.urgent {
  color: var(--orange-deep);
  font-weight: 700;
}
.small {
  font-size: var(--size-small);
}
.unbroken {
  white-space: nowrap;
}
.exact {
  /* Inter's disambiguation set: a slashed zero, a serifed I and a tailed l. */
  font-feature-settings:
    'ss02',
    'zero',
    'calt' 0;
  letter-spacing: 0.02em;
  overflow-wrap: anywhere;
}
.user-text {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.clamped {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 4;
}
.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
  }
}
