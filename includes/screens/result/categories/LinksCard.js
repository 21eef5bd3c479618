import {useTranslation} from 'react-i18next';
import RowGroup from '../../../components/RowGroup';
import {buildLinks, getLinkHost} from '../../../domain/links';
import {useOpenLink} from '../../../hooks/useOpenLink';
import LinkRow from '../components/LinkRow';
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
        <LinkRow
          key={id}
          role="link"
          icon="open-outline"
          label={label}
          description={getLinkHost(url)}
          accessibilityHint={t('links.hint')}
          onPress={() => openLink(url)}
        />
      ))}
    </RowGroup>
  );
}
