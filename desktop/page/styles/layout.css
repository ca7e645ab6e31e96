* {
  box-sizing: border-box;
}

body,
h1,
h2,
p,
dl,
dd,
ul {
  margin: 0;
  padding: 0;
}

body {
  background: var(--color-background);
  color: var(--color-text);
  font: var(--text-body);
  font-variant-numeric: tabular-nums;
}

h1,
h2 {
  font: var(--text-section);
}

.headline {
  font: var(--text-headline);
}

.secondary {
  color: var(--color-secondaryText);
}

.caption {
  color: var(--color-secondaryText);
  font: var(--text-caption);
}

.single-line {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.page {
  display: grid;
  grid-template:
    'header header' auto
    'player pairing' 1fr
    / minmax(0, 1fr) 300px;
  gap: var(--space-lg) var(--space-xl);
  max-width: 1800px;
  min-height: 100vh;
  margin: auto;
  padding: var(--space-lg) var(--space-xl) var(--space-xl);
}

.page > header {
  grid-area: header;
}

.page > main {
  grid-area: player;
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
}

.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm) var(--space-md);
}

.toolbar-text {
  flex: 1 1 10rem;
  min-width: 0;
}

.alert {
  padding: var(--space-sm) var(--space-sm) var(--space-sm) var(--space-lg);
  border-radius: var(--radius-card);
  background: var(--color-raisedSurface);
  overflow-wrap: anywhere;
}

.alert > .icon {
  color: var(--color-error);
}

.drop-overlay {
  position: fixed;
  inset: var(--space-md);
  display: grid;
  place-items: center;
  border: 2px dashed var(--color-secondaryText);
  border-radius: var(--radius-sheet);
  background: color-mix(in srgb, var(--color-background) 90%, transparent);
  font: var(--text-title);
  pointer-events: none;
}

@media (max-width: 760px) {
  .page {
    grid-template: 'header' 'player' 'pairing' / minmax(0, 1fr);
    align-content: start;
    padding-inline: var(--size-sidePadding);
  }
}
