import {useEffect, useRef, type ReactElement} from 'react';
import type {EngineCallLog} from '../haptics/EngineCallLog';
import {drawEnginePlot, PLOT_HEIGHT, PLOT_WIDTH} from './drawEnginePlot';

// The plotted past plus the longest event.
const CALL_HISTORY_MS = 10000;

export function EnginePlot({callLog}: {callLog: EngineCallLog}): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    let frameId = requestAnimationFrame(function drawFrame() {
      const context = canvasRef.current?.getContext('2d');
      const nowMs = performance.now();
      if (context) {
        drawEnginePlot(
          context,
          callLog.getCalls(nowMs - CALL_HISTORY_MS),
          nowMs,
        );
      }
      frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [callLog]);

  return <canvas ref={canvasRef} width={PLOT_WIDTH} height={PLOT_HEIGHT} />;
}
