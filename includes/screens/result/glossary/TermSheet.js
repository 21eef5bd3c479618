import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Sheet from '../../../components/Sheet';
import {useResult} from '../useResult';

export default function TermSheet({glossaryTerm, isOpen, onClose}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {analysis} = useResult();

  function openGlossary() {
    onClose();
    navigation.navigate('Glossary');
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={glossaryTerm.term}
      titleLanguage={analysis.language}
      onClose={onClose}>
      <AppText variant="summary" language={analysis.language}>
        {glossaryTerm.definition}
      </AppText>
      <Button
        variant="secondary"
        icon="book-outline"
        label={t('resultGlossary.open')}
        onPress={openGlossary}
      />
    </Sheet>
  );
}
