import type {SortOrder} from '@/types/library';
import type {MediaItem} from '@/types/media';

const NUMBER_SORT_WIDTH = 10;

/** Removes case and accents. */
function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Pads numbers, so that "Track 2" precedes "Track 10". On Android, each `localeCompare` is a JNI call. */
function getTitleSortKey(item: MediaItem): string {
  return foldText(item.title).replace(/\d+/g, digits =>
    digits.padStart(NUMBER_SORT_WIDTH, '0'),
  );
}

const SORT_RULES: Record<
  SortOrder,
  {getKey(item: MediaItem): string | number; direction: 1 | -1}
> = {
  recent: {getKey: item => item.importedAt, direction: -1},
  title: {getKey: getTitleSortKey, direction: 1},
  duration: {getKey: item => item.durationMs, direction: -1},
};

/** Items with equal keys keep their order. */
function sortByKey(items: MediaItem[], order: SortOrder): MediaItem[] {
  const {getKey, direction} = SORT_RULES[order];
  return items
    .map(item => ({item, key: getKey(item)}))
    .sort((first, second) => {
      if (first.key === second.key) {
        return 0;
      }
      return first.key < second.key ? -direction : direction;
    })
    .map(({item}) => item);
}

/** Every order starts with new imports, so that their progress or failure is in view. */
export function sortItems(items: MediaItem[], order: SortOrder): MediaItem[] {
  const sortedItems = sortByKey(items, order);
  return order === 'recent'
    ? sortedItems
    : [
        ...sortedItems.filter(item => item.analysisState !== 'ready'),
        ...sortedItems.filter(item => item.analysisState === 'ready'),
      ];
}

/** Keeps the items whose title contains every word of `query`. */
export function searchItems(items: MediaItem[], query: string): MediaItem[] {
  const words = foldText(query).match(/\S+/g);
  if (!words) {
    return items;
  }
  return items.filter(item => {
    const title = foldText(item.title);
    return words.every(word => title.includes(word));
  });
}
