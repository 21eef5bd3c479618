import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import IconTile from '../../components/IconTile';
import {useWindowConstraints} from '../../hooks/useWindowConstraints';
import {SPACING} from '../../styles/theme';
import SettingsPage from './SettingsPage';

/**
 * An illustrated introduction and one card per `{key, icon, tone}` in
 * `sections`. All text comes from the translations under `pageKey`.
 */
export default function InformationPage({pageKey, icon, sections}) {
  const {t} = useTranslation();
  const {isExtraNarrow} = useWindowConstraints();

  return (
    <SettingsPage title={t(`${pageKey}.title`)}>
      <EmptyState
        icon={icon}
        titleVariant="heading"
        title={t(`${pageKey}.headline`)}
        message={t(`${pageKey}.introduction`)}
      />
      {sections.map(section => (
        <Card key={section.key}>
          <View style={styles.header}>
            {!isExtraNarrow && (
              <IconTile icon={section.icon} tone={section.tone} />
            )}
            <AppText role="heading" variant="subheading" style={styles.title}>
              {t(`${pageKey}.${section.key}.title`)}
            </AppText>
          </View>
          <AppText>{t(`${pageKey}.${section.key}.text`)}</AppText>
        </Card>
      ))}
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  title: {flex: 1},
});
