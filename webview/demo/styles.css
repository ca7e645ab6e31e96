:root {
  --background: #f2f8fa;
  --surface: #ffffff;
  --track: #d5e3e8;
  --text: #0a2236;
  --secondary-text: #48626f;
  --rumble: #5b45e0;
  --buzz: #a85a00;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #04202f;
    --surface: #0b2f42;
    --track: #244a5d;
    --text: #e6faff;
    --secondary-text: #9dbcc9;
    --rumble: #9d8cff;
    --buzz: #ffb454;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  -webkit-tap-highlight-color: transparent;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    15px/1.4 system-ui,
    sans-serif;
}

/* The bottom padding lets the text scroll clear of the app's tip. */
main {
  padding: 12px 16px 96px;
}

main p,
li span,
#time {
  color: var(--secondary-text);
}

h1 {
  margin-top: 12px;
  font-size: 22px;
}

.film {
  position: relative;
}

#picture {
  display: block;
  width: 100%;
}

#caption {
  position: absolute;
  right: 0;
  bottom: 10px;
  left: 0;
  width: fit-content;
  margin: auto;
  padding: 2px 10px;
  border-radius: 8px;
  background: rgb(0 0 0 / 65%);
  color: #ffffff;
}

#caption:empty {
  padding: 0;
}

.controls {
  display: flex;
  align-items: center;
  gap: 14px;
}

#time {
  font-size: 13px;
  font-variant-numeric: tabular-nums;
}

#play-button {
  flex: none;
  width: 48px;
  height: 48px;
  border: 0;
  border-radius: 50%;
  background: var(--text);
  fill: var(--background);
  stroke: var(--background);
  stroke-width: 2;
  stroke-linejoin: round;
}

#play-button:active {
  opacity: 0.7;
}

[aria-label='Play'] .pause,
[aria-label='Pause'] .play {
  display: none;
}

#seek-bar {
  flex: 1;
  min-width: 0;
  height: 48px;
  -webkit-appearance: none;
  appearance: none;
  background: linear-gradient(to right, var(--text) var(--fill), var(--track) 0)
    center / 100% 4px no-repeat;
}

#seek-bar::-webkit-slider-thumb {
  width: 16px;
  height: 16px;
  -webkit-appearance: none;
  border-radius: 50%;
  background: var(--text);
}

ul {
  display: grid;
  gap: 2px;
  margin: 16px 0;
  border-radius: 20px;
  overflow: hidden;
}

li {
  display: grid;
  grid-template-columns: 4.2em 1fr 28%;
  align-items: center;
  gap: 8px;
  padding: 13px 16px;
  background: var(--surface);
}

li span {
  font-size: 13px;
}

/* The live level of the layer. */
li::after {
  content: '';
  height: 6px;
  border-radius: 3px;
  background: linear-gradient(
    to right,
    currentColor var(--fill),
    var(--track) 0
  );
}

#rumble {
  color: var(--rumble);
}

#buzz {
  color: var(--buzz);
}
