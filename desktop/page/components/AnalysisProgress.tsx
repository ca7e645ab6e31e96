import type {ReactElement} from 'react';
import type {AnalysisTask} from '../media/MediaLoader';
import {Button} from './Button';

interface AnalysisProgressProps {
  task: AnalysisTask;
  onCancel(): void;
}

export function AnalysisProgress({
  task,
  onCancel,
}: AnalysisProgressProps): ReactElement {
  return (
    <div className="analysis-progress centred-layer">
      <h2 className="headline single-line">{task.title}</h2>
      <p aria-hidden className="analysis-percent">{`${task.percent}%`}</p>
      <progress aria-label="Analysis" max={100} value={task.percent} />
      <p className="secondary">Turning the sound into vibration</p>
      <div className="toolbar">
        <Button label="Cancel" onClick={onCancel} />
      </div>
    </div>
  );
}
