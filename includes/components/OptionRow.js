import {StyleSheet, View} from 'react-native';
import {SPACING} from '../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** One option of a single-choice list. `language` is the label's. */
export default function OptionRow({
  label,
  description,
  language,
  descriptionLanguage,
  icon,
  isSelected,
  onPress,
}) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}>
      {icon && <Icon name={icon} />}
      <View style={styles.text}>
        <AppText
          variant={isSelected ? 'bodyStrong' : 'body'}
          language={language}>
          {label}
        </AppText>
        {description && (
          <AppText
            variant="caption"
            color="muted"
            language={descriptionLanguage}>
            {description}
          </AppText>
        )}
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={isSelected ? 'primary' : 'muted'}
        size={24}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: {flex: 1, alignItems: 'flex-start'},
});
