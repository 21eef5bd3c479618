import {FlashList} from '@shopify/flash-list';
import {useEffect, useLayoutEffect, useRef} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../../styles/theme';

const getItemId = item => item.id;

// By default FlashList scrolls to follow a row that a search has moved.
const SCROLL_ANCHORING = {disabled: true};

/**
 * Passes layout events to the cell's current handler. One from before a search
 * shortened the list holds an index for which FlashList throws.
 */
function ListCell({onLayout, ...viewProps}) {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
  }, [onLayout]);

  return <View {...viewProps} onLayout={event => onLayoutRef.current(event)} />;
}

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
      CellRendererComponent={ListCell}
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
