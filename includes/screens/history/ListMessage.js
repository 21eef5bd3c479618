import {useEffect} from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import {SPACING} from '../../styles/theme';

/**
 * An empty, no-match or failed state in place of a list. `action` holds Button
 * props; `topPaddingRatio` is relative to the window's height.
 */
export default function ListMessage({
  action,
  title,
  topPaddingRatio = 0.05,
  ...emptyStateProps
}) {
  const {height} = useWindowDimensions();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View style={[styles.container, {paddingTop: height * topPaddingRatio}]}>
      <EmptyState title={title} {...emptyStateProps}>
        <Button style={styles.action} {...action} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingHorizontal: SPACING.xxl},
  action: {maxWidth: '100%', marginTop: SPACING.md},
});
