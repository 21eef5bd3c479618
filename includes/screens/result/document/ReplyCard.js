import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import SegmentedControl from '../../../components/SegmentedControl';
import {
  describeReplyNotes,
  describeReplyVersion,
} from '../../../domain/document/documentText';
import {getLanguageCode} from '../../../domain/languages';
import {useTextActions} from '../../../hooks/useTextActions';
import {SPACING} from '../../../styles/theme';
import FittedText from '../components/FittedText';
import ResultText from '../components/ResultText';
import {useResult} from '../useResult';
import ReplyText from './ReplyText';

export default function ReplyCard({facts}) {
  const {t} = useTranslation();
  const {analysis, reply} = useResult();
  const {copyText, shareText} = useTextActions();
  const [version, setVersion] = useState('original');
  const {suggestedReply} = reply.details;
  const {purpose, isOptional, text, translation} = suggestedReply;
  const documentLanguage = getLanguageCode(reply.details.documentLanguage);
  const versionOptions = [
    {
      value: 'original',
      label: describeReplyVersion('toSend', documentLanguage, t),
    },
    {
      value: 'translation',
      label: describeReplyVersion('toRead', analysis.language, t),
    },
  ];

  return (
    <Card>
      <View>
        <View style={styles.header}>
          <FittedText role="heading" variant="subheading" style={styles.title}>
            {t('suggestedReply.title')}
          </FittedText>
          {isOptional && <Badge label={t('suggestedReply.optional')} />}
        </View>
        <ResultText variant="caption" color="muted">
          {purpose}
        </ResultText>
      </View>
      {Boolean(translation) && (
        <SegmentedControl
          label={t('suggestedReply.version')}
          options={versionOptions}
          value={version}
          onChange={setVersion}
        />
      )}
      {version === 'original' ? (
        <ReplyText text={text} language={documentLanguage} />
      ) : (
        <>
          <ReplyText text={translation} language={analysis.language} />
          <AppText variant="caption" color="muted">
            {t('suggestedReply.translationHint')}
          </AppText>
        </>
      )}
      {describeReplyNotes(suggestedReply, facts, t).map(note => (
        <Notice key={note} tone="warning" message={note} />
      ))}
      <View style={styles.actions}>
        <Button
          variant="secondary"
          icon="copy-outline"
          label={t('common.copy')}
          aria-label={t('suggestedReply.copy')}
          onPress={() => copyText(text)}
          style={styles.action}
        />
        <Button
          variant="secondary"
          icon="share-social-outline"
          label={t('common.share')}
          aria-label={t('suggestedReply.share')}
          onPress={() => shareText(text)}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    marginBottom: SPACING.xs,
  },
  title: {flexShrink: 1},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md},
  action: {flexGrow: 1},
});
