/** Records, in the page, the position of the playing media element and the time span of the last click's task. */
export async function startMediaLog(page) {
  await page.evaluate(() => {
    const mediaLog = {samples: [], lastClick: {}};
    window.mediaLog = mediaLog;
    document.addEventListener(
      'click',
      () => {
        const click = {startMs: performance.now()};
        mediaLog.lastClick = click;
        setTimeout(() => (click.endMs = performance.now()));
      },
      {capture: true},
    );
    setInterval(() => {
      const video = document.querySelector('video');
      if (video && !video.paused && !video.seeking) {
        mediaLog.samples.push({
          timeMs: performance.now(),
          positionMs: video.currentTime * 1000,
        });
      }
    }, 20);
  });
}

export async function getLastClick(page) {
  await page.waitForFunction(() => window.mediaLog.lastClick.endMs);
  return page.evaluate(() => window.mediaLog.lastClick);
}

export function getMediaPositionMs(page) {
  return page.locator('video').evaluate(video => video.currentTime * 1000);
}

export async function waitForMediaPosition(page, positionMs) {
  await page.waitForFunction(
    seconds => document.querySelector('video').currentTime >= seconds,
    positionMs / 1000,
  );
}

/** The events that the engine received after `sinceMs`, each with the media element's `positionMs` at its start. */
export async function listEventsInMediaTime(page, sinceMs) {
  const {samples, calls} = await page.evaluate(() => ({
    samples: window.mediaLog.samples,
    calls: window.tunefeltPreview.getEngineCalls(),
  }));
  return calls
    .filter(call => call.timeMs > sinceMs)
    .flatMap(call =>
      call.events.map(event => {
        const startMs = call.timeMs + event.delayMs;
        const sample =
          samples.find(({timeMs}) => timeMs >= startMs) ?? samples.at(-1);
        return {
          ...event,
          positionMs: sample.positionMs + startMs - sample.timeMs,
        };
      }),
    );
}
