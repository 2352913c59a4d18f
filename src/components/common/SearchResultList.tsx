import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import {
  FlatList,
  useWindowDimensions,
  type FlatListProps,
} from 'react-native';
import { MIN_ROW_HEIGHT } from './ListRow';

interface SearchResultListProps<Item> extends FlatListProps<Item> {
  data: Item[];
  /** The text that `data` matches. A change scrolls to the first result. */
  query: string;
}

/**
 * The list below a search field. Until it is scrolled, it has only the rows that fill its height,
 * so a keystroke renders no others.
 */
export function SearchResultList<Item>({
  data,
  query,
  ...listProps
}: SearchResultListProps<Item>): ReactElement {
  const listRef = useRef<FlatList<Item>>(null);
  const [height, setHeight] = useState(useWindowDimensions().height);
  const [scrolledQuery, setScrolledQuery] = useState<string | null>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    if (scrolledQuery !== null && scrolledQuery !== query) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
      setScrolledQuery(null);
    }
  }, [query, scrolledQuery]);

  const initialRowCount = Math.ceil(height / MIN_ROW_HEIGHT) + 1;
  return (
    <FlatList
      ref={listRef}
      data={scrolledQuery === query ? data : data.slice(0, initialRowCount)}
      // Rows have no state, and with index keys a search updates them instead of remounting them.
      keyExtractor={(_item, index) => String(index)}
      initialNumToRender={initialRowCount}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => {
        if (nativeEvent.contentOffset.y > 0) {
          setScrolledQuery(query);
        }
      }}
      {...listProps}
    />
  );
}
