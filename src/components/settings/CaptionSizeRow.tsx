import type {ReactElement} from 'react';
import {SegmentedRow} from '@/components/ui/SegmentedRow';
import {useSetting} from '@/hooks/useSetting';

const SIZE_OPTIONS = [
  {value: 'small', label: 'Small'},
  {value: 'medium', label: 'Medium'},
  {value: 'large', label: 'Large'},
] as const;

export function CaptionSizeRow(): ReactElement {
  const [captionSize, setCaptionSize] = useSetting('captionSize');
  return (
    <SegmentedRow
      icon="type"
      title="Caption size"
      options={SIZE_OPTIONS}
      value={captionSize}
      onChange={setCaptionSize}
    />
  );
}
