/* The children of the picture area are stacked layers. */
.picture-area {
  position: relative;
  flex: 1;
  min-height: 340px;
  overflow: hidden;
  border-radius: var(--radius-card);
  background: var(--brand-gradient);
  color: var(--color-text);
}

.picture-area > * {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.picture-area video {
  outline: none;
}

.picture-area video.has-picture {
  background: var(--color-surface);
}

/* Insets the browser's control bar. */
.picture-area video.sound-only {
  padding: var(--space-lg);
}

.picture-area .play-button {
  width: 84px;
  height: 84px;
  margin: auto;
  padding: 26px;
  box-shadow: 0 4px 32px var(--color-scrim);
  fill: currentColor;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linejoin: round;
}

.picture-area:has(.play-button) .artwork {
  opacity: 0.3;
}

.sound-only::cue {
  background: none;
}

::cue {
  font-family: AtkinsonHyperlegibleNext-SemiBold, sans-serif;
}

.centred-layer {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-md);
  padding: var(--space-xl);
  text-align: center;
}

.centred-layer .toolbar {
  justify-content: center;
  margin-top: var(--space-md);
}

.welcome-title {
  font: var(--text-title);
}

.analysis-progress {
  background: var(--brand-gradient);
}

.analysis-percent {
  font: var(--text-display);
  font-variant-numeric: tabular-nums;
}

.artwork img {
  max-width: 60%;
  max-height: 60%;
  border-radius: var(--radius-card);
}

.artwork svg {
  width: 62%;
  max-height: 40%;
  fill: none;
  stroke: var(--color-text);
  stroke-linecap: round;
}

.timeline-graph {
  position: relative;
  padding-left: 3.5rem;
}

.timeline-graph .caption {
  position: absolute;
  left: 0;
  translate: 0 -50%;
}

.timeline-graph svg {
  display: block;
  width: 100%;
  height: clamp(110px, 19vh, 200px);
  /* Fades both edges and dims the future. */
  mask-image: linear-gradient(
    to right,
    transparent,
    black 8%,
    black calc(var(--playhead-position) + 1px),
    rgb(0 0 0 / 50%) calc(var(--playhead-position) + 1px),
    rgb(0 0 0 / 50%) 92%,
    transparent
  );
}

.timeline-graph .lines * {
  stroke: var(--color-text);
  stroke-linecap: round;
  vector-effect: non-scaling-stroke;
}
