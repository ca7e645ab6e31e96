import {useEffect, useImperativeHandle, useLayoutEffect} from 'react';

const POSITION_INTERVAL_MS = 50;

/**
 * A video view that plays silently on the (fake) timers. Before the view mounts, a test
 * may change `durationMs`, `textTracks` and `seekDelayMs`. The default
 * duration of 0 is a container that states none, so the item's own duration applies.
 */
export function createFakeVideoPlayer() {
  let props = null;
  let anchor = {positionMs: 0, timeMs: 0, rate: 0};
  let isBuffering = false;
  let isSeeking = false;

  function getPositionMs() {
    const elapsedMs = performance.now() - anchor.timeMs;
    return Math.min(
      anchor.positionMs + elapsedMs * anchor.rate,
      player.durationMs || Infinity,
    );
  }

  function setAnchor(positionMs = getPositionMs()) {
    const isAdvancing = props && !props.isPaused && !isBuffering && !isSeeking;
    const rate = isAdvancing ? props.rate : 0;
    anchor = {positionMs, timeMs: performance.now(), rate};
  }

  function seekTo(positionMs) {
    isSeeking = true;
    setAnchor(positionMs);
    setTimeout(() => {
      isSeeking = false;
      setAnchor();
      props?.onSeekComplete();
    }, player.seekDelayMs);
  }

  function reportPosition() {
    if (anchor.rate === 0) {
      return;
    }
    const positionMs = getPositionMs();
    props.onPosition({positionMs, capturedAtMs: performance.now()});
    if (positionMs > 0 && positionMs === player.durationMs) {
      props.onEnd();
    }
  }

  function reportLoad() {
    const {durationMs, textTracks} = player;
    props.onLoad({durationMs, textTracks});
  }

  function VideoView(viewProps) {
    useImperativeHandle(viewProps.ref, () => ({seekTo}), []);
    useLayoutEffect(() => {
      props = viewProps;
      setAnchor();
    });
    useEffect(() => {
      player.mountCount += 1;
      setAnchor(0);
      const loadTimer = setTimeout(reportLoad, 0);
      const positionTimer = setInterval(reportPosition, POSITION_INTERVAL_MS);
      return () => {
        clearTimeout(loadTimer);
        clearInterval(positionTimer);
      };
    }, []);
    useEffect(() => {
      if (!viewProps.isPaused) {
        props.onPlaybackStart();
      }
    }, [viewProps.isPaused]);
    return null;
  }

  const player = {
    VideoView,
    durationMs: 0,
    textTracks: [],
    seekDelayMs: 10,
    mountCount: 0,
    getPositionMs,
    getProps: () => props,
    setBuffering: nextIsBuffering => {
      isBuffering = nextIsBuffering;
      setAnchor();
      props.onBufferingChange(isBuffering);
    },
    emitTextCue: text => props.onTextCue(text),
    emitInterruption: () => props.onInterruption(),
    emitError: () => props.onError(new Error('The decoder failed')),
  };
  return player;
}
