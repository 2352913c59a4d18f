import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';

/** Each keystroke renders the rows within this many points of the viewport again. */
const DRAW_DISTANCE = 100;

interface SearchResultListProps<Item> extends FlashListProps<Item> {
  /** The text that `data` matches. A change scrolls to the first result. */
  query: string;
}

/** The list below a search field. It reuses rows for other items, so rows must have no state. */
export function SearchResultList<Item>({
  query,
  ...listProps
}: SearchResultListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <FlashList
      ref={listRef}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
