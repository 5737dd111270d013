@font-face {
  font-family: 'Space Mono';
  font-weight: 700;
  font-display: swap;
  src: url('/assets/figures.ttf');
}
* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
html {
  color-scheme: dark light;
  background: var(--canvas);
  color: var(--ink);
  font:
    100%/1.5 system-ui,
    sans-serif;
}
body {
  max-width: 66rem;
  margin: auto;
  padding: 16px clamp(16px, 3vw, 32px) 32px;
  overflow-wrap: anywhere;
}
main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 24px;
  margin: clamp(24px, 5vw, 48px) 0 32px;
}
h1 {
  font-size: clamp(1.625rem, 8vw, 3rem);
  line-height: 1.1;
  letter-spacing: -0.02em;
}
h2 {
  font-size: 1.375rem;
  line-height: 1.25;
}
a {
  color: var(--brandInk);
}
ol {
  list-style: none;
}
h3,
dt,
figcaption,
small,
footer {
  color: var(--inkSoft);
  font-size: 0.875rem;
  font-weight: 400;
}
footer,
nav,
.brand {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 16px;
}
footer p {
  margin-right: auto;
}
footer a {
  padding: 12px 0;
}
.brand {
  gap: 8px;
  font-size: 1.125rem;
  font-weight: 700;
}
.prose {
  display: grid;
  gap: 16px;
  max-width: 42rem;
}
.prose h2 {
  margin-top: 16px;
}
.lead {
  color: var(--inkSoft);
  font-size: 1.125rem;
  margin-top: 8px;
}
.figure {
  font-family: 'Space Mono', ui-monospace, monospace;
  font-weight: 700;
  white-space: nowrap;
}
.soft {
  color: var(--inkSoft);
}
.best {
  color: var(--brandInk);
}
.faster {
  color: var(--faster);
}
.slower {
  color: var(--slower);
}
