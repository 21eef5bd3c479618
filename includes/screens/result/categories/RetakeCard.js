import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import {SPACING} from '../../../styles/theme';

/** Advice on an unusable photo, with a button that returns to the camera. */
export default function RetakeCard({icon, title, message}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <Card>
      <EmptyState
        icon={icon}
        title={title}
        titleVariant="heading"
        message={message}
      />
      <Button
        icon="camera-outline"
        label={t('unknownResult.retake')}
        onPress={() => navigation.popToTop()}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  button: {marginTop: SPACING.xs},
});
