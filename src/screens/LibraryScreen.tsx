import {useCallback, useState, type ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {EmptyLibrary} from '@/components/library/EmptyLibrary';
import {ImportButtons} from '@/components/library/ImportButtons';
import {ImportsHeader} from '@/components/library/ImportsHeader';
import {
  ItemActionModals,
  type ItemAction,
} from '@/components/library/ItemActionModals';
import {LibraryHeader} from '@/components/library/LibraryHeader';
import {MediaList} from '@/components/library/MediaList';
import {NoSearchResults} from '@/components/library/NoSearchResults';
import {SampleCard} from '@/components/library/SampleCard';
import {ScreenContainer} from '@/components/ui/ScreenContainer';
import {TintBackdrop} from '@/components/ui/TintBackdrop';
import {useLibraryList} from '@/hooks/library/useLibraryList';
import {SAMPLE_ID, type MediaItem} from '@/types/media';
import type {TabScreenProps} from '@/types/navigation';

export function LibraryScreen({
  navigation,
}: TabScreenProps<'Library'>): ReactElement {
  const [query, setQuery] = useState<string | null>(null);
  const {hasImports, visibleItems} = useLibraryList(query ?? '');
  // The item outlives its action, so that a closing modal keeps its text.
  const [selectedItem, setSelectedItem] = useState<MediaItem>();
  const [action, setAction] = useState<ItemAction | null>(null);

  const openItem = useCallback(
    ({id, analysisState}: MediaItem) => {
      Keyboard.dismiss();
      navigation.navigate(analysisState === 'ready' ? 'Player' : 'Import', {
        mediaId: id,
      });
    },
    [navigation],
  );
  const startAction = useCallback((item: MediaItem, nextAction: ItemAction) => {
    Keyboard.dismiss();
    setSelectedItem(item);
    setAction(nextAction);
  }, []);

  const pinnedContent = {
    sampleCard: (
      <SampleCard
        isTall={!hasImports}
        onOpen={options =>
          navigation.navigate('Player', {mediaId: SAMPLE_ID, ...options})
        }
      />
    ),
    importButtons: (
      <ImportButtons
        onPick={pickerSource => navigation.navigate('Import', {pickerSource})}
      />
    ),
  };
  const isSearching = query !== null;

  return (
    <ScreenContainer isTab backdrop={<TintBackdrop />}>
      <LibraryHeader
        canSearch={hasImports}
        query={query}
        onQueryChange={setQuery}
      />
      {hasImports || isSearching ? (
        <MediaList
          items={visibleItems}
          query={query}
          header={
            isSearching ? undefined : <ImportsHeader {...pinnedContent} />
          }
          emptyContent={<NoSearchResults />}
          onOpenItem={openItem}
          onItemAction={startAction}
        />
      ) : (
        <EmptyLibrary {...pinnedContent} />
      )}
      {selectedItem && (
        <ItemActionModals
          item={selectedItem}
          action={action}
          onActionChange={setAction}
        />
      )}
    </ScreenContainer>
  );
}
