import {useTranslation} from 'react-i18next';
import {I18nManager, StyleSheet, TextInput, View} from 'react-native';
import {useLanguage} from '../hooks/useLanguage';
import {useTheme} from '../hooks/useTheme';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../styles/theme';
import {getTextStyle, MAX_FIXED_FONT_SCALE} from '../styles/typography';
import Icon from './Icon';
import IconButton from './IconButton';

const MAX_QUERY_LENGTH = 200;
// A placeholder can neither wrap nor scroll.
const MAX_PLACEHOLDER_FONT_SCALE = 1.25;

/** `label` is both the placeholder and the accessibility label. */
export default function SearchField({label, value, onChange}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  // With a `lineHeight`, iOS draws the text of a single-line input off-center.
  const {fontFamily, fontSize} = getTextStyle('body', useLanguage());

  return (
    <View style={[styles.field, {backgroundColor: colors.surface}]}>
      <Icon name="search-outline" color="muted" style={styles.icon} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={
          value === '' ? MAX_PLACEHOLDER_FONT_SCALE : MAX_FIXED_FONT_SCALE
        }
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={[
          styles.input,
          value !== '' && styles.clearableInput,
          {color: colors.text, fontFamily, fontSize},
        ]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={20}
          color="muted"
          label={t('search.clear')}
          style={styles.clearButton}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {justifyContent: 'center', borderRadius: RADIUS.button},
  icon: {position: 'absolute', start: SPACING.md},
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.sm,
    paddingStart: 42,
    paddingEnd: SPACING.md,
    borderRadius: RADIUS.button,
    // Unlike Text, TextInput does not mirror its alignment.
    textAlign: I18nManager.isRTL ? 'right' : 'left',
  },
  clearableInput: {paddingEnd: MIN_TOUCH_SIZE},
  clearButton: {position: 'absolute', end: 0},
});
