import {useEffect} from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import {useWindowConstraints} from '../../hooks/useWindowConstraints';
import {SPACING} from '../../styles/theme';

// The header and the message fill about this much of the window.
const OCCUPIED_HEIGHT = 680;
const OCCUPIED_HEIGHT_IN_SHORT_WINDOW = 560;

/**
 * An empty, no-match or failed state in place of a list. `action` holds Button
 * props; `topPaddingRatio` is the share of the free height that goes above it.
 */
export default function ListMessage({
  action,
  title,
  topPaddingRatio = 0.25,
  ...emptyStateProps
}) {
  const {height, fontScale} = useWindowDimensions();
  const {isNarrow, isShort} = useWindowConstraints();
  const paddingHorizontal = isNarrow ? SPACING.lg : SPACING.xxl;
  const occupiedHeight = isShort
    ? OCCUPIED_HEIGHT_IN_SHORT_WINDOW
    : OCCUPIED_HEIGHT;
  const paddingTop =
    Math.max(0, height - occupiedHeight * fontScale) * topPaddingRatio;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View style={{paddingTop, paddingHorizontal}}>
      <EmptyState title={title} {...emptyStateProps}>
        <Button style={styles.action} {...action} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  action: {maxWidth: '100%', marginTop: SPACING.md},
});
