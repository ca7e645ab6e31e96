<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Night tide</title>
    <link rel="stylesheet" href="styles.css" />
  </head>
  <body>
    <div class="film">
      <canvas
        id="picture"
        width="1080"
        height="609"
        role="img"
        aria-label="Fireworks over a moonlit sea"></canvas>
      <p id="caption" aria-live="polite"></p>
    </div>
    <audio id="audio" preload="auto" src="audio.m4a"></audio>
    <main>
      <div class="controls">
        <button id="play-button" aria-label="Play">
          <svg viewBox="0 0 48 48" aria-hidden="true">
            <path class="play" d="M19.5 17.5v13l11-6.5z" />
            <path class="pause" d="M19 18h2.6v12H19zM26.4 18H29v12h-2.6z" />
          </svg>
        </button>
        <input
          id="seek-bar"
          type="range"
          step="any"
          value="0"
          aria-label="Position" />
        <span id="time" aria-hidden="true"></span>
      </div>
      <h1>Night tide</h1>
      <p>Turn on haptics, then press play.</p>
      <ul>
        <li id="rumble"><b>Rumble</b> <span>Waves and booms</span></li>
        <li id="buzz"><b>Buzz</b> <span>Rising rockets</span></li>
        <li id="taps"><b>Taps</b> <span>Bangs and crackles</span></li>
      </ul>
      <p>
        Any site can add haptics to its videos. When it has them, Tunefelt tells
        you.
      </p>
    </main>
    <script src="main.ts"></script>
  </body>
</html>
