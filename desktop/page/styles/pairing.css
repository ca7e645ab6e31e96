.pairing-panel {
  grid-area: pairing;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-md);
  padding: 20px;
  border-radius: var(--radius-card);
  background: var(--color-surface);
  text-align: center;
}

.pairing-panel > .icon {
  padding: var(--space-xl);
  border-radius: var(--radius-pill);
  background: var(--color-tonalFill);
  color: var(--color-secondaryText);
  font-size: 2rem;
}

.qr-code {
  width: min(260px, 34vh);
  border-radius: var(--radius-field);
}

.pairing-panel dd {
  margin: 2px 0 var(--space-sm);
  font: var(--text-section);
}

.pairing-panel dd.pairing-code {
  margin-bottom: 0;
  font: var(--text-title);
  letter-spacing: 0.04em;
}

.phone-list {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: var(--space-sm);
  list-style: none;
}

.phone-list li {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-sm) var(--space-md);
  border-radius: var(--radius-pill);
  background: var(--color-tonalFill);
  font: var(--text-caption);
  font-family: var(--font-semibold), sans-serif;
}

.phone-list li::before {
  content: '';
  width: 8px;
  height: 8px;
  border-radius: var(--radius-pill);
  background: var(--color-secondaryText);
}

.phone-list li.connected::before {
  background: var(--color-success);
}
