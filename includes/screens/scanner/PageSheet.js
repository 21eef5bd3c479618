import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, useWindowDimensions, View} from 'react-native';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import {useTheme} from '../../hooks/useTheme';
import {RADIUS, SPACING} from '../../styles/theme';

/** One page, large enough to check that it is sharp and complete. */
export default function PageSheet({
  isOpen,
  uri,
  pageNumber,
  pageCount,
  onClose,
}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {height} = useWindowDimensions();
  const title = t('pdfViewer.pagePosition', {pageNumber, pageCount});

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <View style={[styles.frame, {backgroundColor: colors.primaryTint}]}>
        <Image
          accessible
          role="img"
          aria-label={title}
          source={{uri}}
          resizeMode="contain"
          style={{height: height * 0.56}}
        />
      </View>
      <Button
        variant="secondary"
        label={t('scanner.backToPages')}
        onPress={onClose}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  frame: {padding: SPACING.sm, borderRadius: RADIUS.button},
});
