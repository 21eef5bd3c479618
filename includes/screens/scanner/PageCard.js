import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, Image, StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import Touchable from '../../components/Touchable';
import {useFormatters} from '../../hooks/useFormatters';
import {useTheme} from '../../hooks/useTheme';
import {RADIUS, SPACING} from '../../styles/theme';
import {MAX_FIXED_FONT_SCALE} from '../../styles/typography';

export default function PageCard({
  uri,
  index,
  isLast,
  disabled,
  onOpen,
  onMove,
  onDelete,
}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatNumber} = useFormatters();
  const pageNumber = index + 1;

  function movePage(targetIndex) {
    onMove(targetIndex);
    AccessibilityInfo.announceForAccessibility(
      t('scanner.pageMoved', {pageNumber: targetIndex + 1}),
    );
  }

  return (
    <Card isPadded={false}>
      <Touchable
        aria-label={t('scanner.viewPage', {pageNumber})}
        disabled={disabled}
        onPress={onOpen}
        style={[styles.preview, {backgroundColor: colors.primaryTint}]}>
        <Image
          source={{uri}}
          resizeMode="contain"
          resizeMethod="resize"
          style={styles.image}
        />
        <View style={[styles.badge, {backgroundColor: colors.primary}]}>
          <AppText
            variant="captionStrong"
            color="onPrimary"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
            {formatNumber(pageNumber)}
          </AppText>
        </View>
      </Touchable>
      <View style={styles.actions}>
        <IconButton
          icon="arrow-back"
          size={20}
          label={t('scanner.moveEarlier', {pageNumber})}
          disabled={disabled || index === 0}
          onPress={() => movePage(index - 1)}
        />
        <IconButton
          icon="arrow-forward"
          size={20}
          label={t('scanner.moveLater', {pageNumber})}
          disabled={disabled || isLast}
          onPress={() => movePage(index + 1)}
        />
        <IconButton
          icon="trash-outline"
          size={20}
          color="danger"
          label={t('scanner.deletePage', {pageNumber})}
          disabled={disabled}
          onPress={onDelete}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: {aspectRatio: 0.86, padding: SPACING.lg},
  image: {flex: 1},
  badge: {
    position: 'absolute',
    top: SPACING.sm,
    start: SPACING.sm,
    minWidth: 26,
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  actions: {flexDirection: 'row', justifyContent: 'space-between'},
});
