import {StyleSheet, View} from 'react-native';
import Card from '../../components/Card';
import {useTheme} from '../../hooks/useTheme';
import {RADIUS, SPACING} from '../../styles/theme';

const ROW_OPACITIES = [1, 0.85, 0.7, 0.5, 0.3];

/** Placeholder rows while a list is loading. */
export default function ListSkeleton({label}) {
  const {colors} = useTheme();
  const fill = {backgroundColor: colors.primaryTint};

  return (
    <View accessible role="progressbar" aria-label={label} style={styles.list}>
      {ROW_OPACITIES.map(opacity => (
        <Card key={opacity} style={{opacity}}>
          <View style={[styles.titleLine, fill]} />
          <View style={[styles.captionLine, fill]} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, gap: 10},
  titleLine: {width: '70%', height: 14, borderRadius: RADIUS.pill},
  captionLine: {width: '45%', height: 10, borderRadius: RADIUS.pill},
});
