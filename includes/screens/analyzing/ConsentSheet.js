import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import IconTile from '../../components/IconTile';
import Sheet from '../../components/Sheet';
import {useDelayedOpen} from '../../hooks/useDelayedOpen';
import {useWindowConstraints} from '../../hooks/useWindowConstraints';
import {SPACING} from '../../styles/theme';

const STATEMENTS = [
  {key: 'consent.upload', icon: 'lock-closed-outline'},
  {key: 'consent.provider', icon: 'cloud-outline'},
  {key: 'consent.advice', icon: 'information-circle-outline'},
];

export default function ConsentSheet({isOpen, onAccept, onDecline}) {
  const {t} = useTranslation();
  const {isNarrow} = useWindowConstraints();
  // Counted from the mount, when the gallery or PDF picker starts to close.
  const canOpen = useDelayedOpen(true);

  return (
    <Sheet
      isOpen={isOpen && canOpen}
      title={t('consent.title')}
      onClose={onDecline}>
      {STATEMENTS.map(({key, icon}) => (
        <View key={key} style={styles.statement}>
          {!isNarrow && <IconTile icon={icon} />}
          <AppText style={styles.text}>{t(key)}</AppText>
        </View>
      ))}
      <Button label={t('consent.accept')} onPress={onAccept} />
      <Button
        variant="secondary"
        label={t('consent.decline')}
        onPress={onDecline}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  statement: {flexDirection: 'row', gap: SPACING.md, marginBottom: SPACING.xs},
  text: {flex: 1},
});
