import type {ReactElement} from 'react';
import {ItemImportView} from '@/components/import/ItemImportView';
import {PickerWaitView} from '@/components/import/PickerWaitView';
import type {StackScreenProps} from '@/types/navigation';

export function ImportScreen({
  navigation,
  route: {params},
}: StackScreenProps<'Import'>): ReactElement {
  /** Several files are followed in the Library, where each row shows its own progress. */
  function followImports(mediaIds: string[]): void {
    if (mediaIds.length === 1) {
      navigation.replaceParams({mediaId: mediaIds[0]});
    } else {
      navigation.goBack();
    }
  }

  return 'mediaId' in params ? (
    <ItemImportView
      mediaId={params.mediaId}
      onComplete={() => navigation.replace('Player', {mediaId: params.mediaId})}
      onClose={navigation.goBack}
    />
  ) : (
    <PickerWaitView
      source={params.pickerSource}
      onQueued={followImports}
      onCancel={navigation.goBack}
    />
  );
}
