import {StyleSheet, View} from 'react-native';
import {useTone} from '../hooks/useTheme';
import {RADIUS} from '../styles/theme';
import Icon from './Icon';

export default function IconTile({icon, tone = 'primary'}) {
  const {color, tint} = useTone(tone);

  return (
    <View style={[styles.tile, {backgroundColor: tint}]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
  },
});
