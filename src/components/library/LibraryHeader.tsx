import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {IconButton} from '@/components/ui/IconButton';
import {PillField} from '@/components/ui/PillField';
import {TabHeader} from '@/components/ui/TabHeader';
import {useBackButton} from '@/hooks/useBackButton';

interface LibraryHeaderProps {
  canSearch: boolean;
  /** Null while the search field is closed. */
  query: string | null;
  onQueryChange(query: string | null): void;
}

export function LibraryHeader({
  canSearch,
  query,
  onQueryChange,
}: LibraryHeaderProps): ReactElement {
  const closeSearch = (): void => onQueryChange(null);
  useBackButton(useIsFocused() && query !== null, closeSearch);

  if (query === null) {
    return (
      <TabHeader title="Library">
        {canSearch && (
          <IconButton
            icon="search"
            label="Search"
            onPress={() => onQueryChange('')}
          />
        )}
      </TabHeader>
    );
  }
  return (
    <TabHeader>
      <PillField
        icon="search"
        label="Search your imports"
        placeholder="Search your imports"
        value={query}
        onChangeText={onQueryChange}
        returnKeyType="search"
        autoFocus
      />
      <IconButton icon="x" label="Close search" onPress={closeSearch} />
    </TabHeader>
  );
}
