import {FlashList} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../../styles/theme';

const getItemId = item => item.id;

// By default FlashList scrolls to follow a row that a search has moved.
const SCROLL_ANCHORING = {disabled: true};

/** The list below a search field. It returns to the top when `criteria` changes. */
export default function SearchResultList({criteria, ...listProps}) {
  const insets = useSafeAreaInsets();
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToTop({animated: false});
  }, [criteria]);

  return (
    <FlashList
      ref={listRef}
      keyExtractor={getItemId}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{paddingBottom: insets.bottom + SPACING.lg}}
      {...listProps}
    />
  );
}
