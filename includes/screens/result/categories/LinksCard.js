import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import RowGroup from '../../../components/RowGroup';
import Touchable from '../../../components/Touchable';
import {buildLinks, getLinkHost} from '../../../domain/links';
import {useOpenLink} from '../../../hooks/useOpenLink';
import {SPACING} from '../../../styles/theme';
import {useResult} from '../useResult';

/** The result's links. `children` appear above them. */
export default function LinksCard({children}) {
  const {t} = useTranslation();
  const {analysis} = useResult();
  const openLink = useOpenLink();

  return (
    <RowGroup>
      {children}
      {buildLinks(analysis, t).map(({id, label, url}) => (
        <Touchable
          key={id}
          role="link"
          aria-label={label}
          accessibilityHint={t('links.hint')}
          onPress={() => openLink(url)}
          style={styles.row}>
          <View style={styles.labels}>
            <AppText variant="bodyStrong" color="primary">
              {label}
            </AppText>
            <AppText variant="caption" color="muted">
              {getLinkHost(url)}
            </AppText>
          </View>
          <Icon name="open-outline" size={20} color="muted" />
        </Touchable>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  labels: {flex: 1},
});
