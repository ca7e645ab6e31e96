:focus-visible {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}

.icon {
  font: 1.125rem/1 Feather;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: var(--size-touchTarget);
  padding: 0 20px;
  border: 0;
  border-radius: var(--radius-pill);
  background: var(--color-tonalFill);
  color: var(--color-text);
  font: var(--text-body);
  font-family: var(--font-semibold), sans-serif;
  cursor: pointer;
}

.button:hover {
  background: var(--color-strongFill);
}

.button.accent {
  background: var(--color-accent);
  color: var(--color-onAccent);
}

.button.accent:hover {
  opacity: 0.88;
}

.button:active {
  scale: 0.97;
}

.button:disabled {
  opacity: 0.4;
  cursor: progress;
}

progress {
  width: min(360px, 100%);
  height: 6px;
  overflow: hidden;
  border: 0;
  border-radius: var(--radius-pill);
  background: var(--color-strongFill);
  appearance: none;
}

progress::-webkit-progress-bar {
  background: none;
}

progress::-webkit-progress-value {
  background: var(--color-accent);
}

progress::-moz-progress-bar {
  background: var(--color-accent);
}

dialog[open] {
  display: grid;
  gap: var(--space-lg);
  width: 640px;
  padding: var(--space-xl);
  border: 0;
  border-radius: var(--radius-sheet);
  background: var(--color-raisedSurface);
  color: inherit;
  overflow-wrap: anywhere;
}

dialog::backdrop {
  background: var(--color-scrim);
}

dialog code {
  padding: var(--space-lg);
  border-radius: var(--radius-field);
  background: var(--color-tonalFill);
  font-size: 0.8125rem;
  user-select: all;
}

@media (prefers-reduced-motion: no-preference) {
  .button {
    transition: 120ms ease-out;
    transition-property: background, opacity, scale;
  }
}
