import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {MAX_PDF_PAGE_COUNT} from '../../domain/pdfFiles';
import {useTheme} from '../../hooks/useTheme';
import {RADIUS, SPACING} from '../../styles/theme';
import {MAX_FIXED_FONT_SCALE} from '../../styles/typography';
import PageCard from './PageCard';

// Below this width, the three buttons of each card need the space of the margin.
const MIN_WIDTH_FOR_MARGIN = 340;

export default function PageGrid({
  header,
  pageUris,
  disabled,
  onAdd,
  onOpen,
  onMove,
  onDelete,
}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {width} = useWindowDimensions();

  return (
    <ScrollView
      contentContainerStyle={[
        styles.grid,
        width >= MIN_WIDTH_FOR_MARGIN && styles.margin,
      ]}>
      {header && <View style={styles.header}>{header}</View>}
      {pageUris.map((uri, index) => (
        <View key={uri} style={styles.cell}>
          <PageCard
            uri={uri}
            index={index}
            isLast={index === pageUris.length - 1}
            disabled={disabled}
            onOpen={() => onOpen(index)}
            onMove={targetIndex => onMove(uri, targetIndex)}
            onDelete={() => onDelete(index)}
          />
        </View>
      ))}
      {pageUris.length < MAX_PDF_PAGE_COUNT && (
        <View style={styles.cell}>
          <Touchable
            aria-label={t('scanner.addPage')}
            disabled={disabled}
            onPress={onAdd}
            style={[
              styles.addButton,
              {borderColor: colors.illustrationStroke},
            ]}>
            <Icon name="add-circle-outline" size={36} />
            <AppText
              variant="bodyStrong"
              color="primary"
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
              style={styles.label}>
              {t('scanner.addPage')}
            </AppText>
          </Touchable>
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 10},
  margin: {paddingHorizontal: 10},
  header: {width: '100%', padding: 6},
  cell: {width: '50%', padding: 6},
  addButton: {
    flexGrow: 1,
    minHeight: 220,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: RADIUS.card,
  },
  label: {alignSelf: 'stretch', textAlign: 'center'},
});
