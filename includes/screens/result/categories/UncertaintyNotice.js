import {useTranslation} from 'react-i18next';
import Notice from '../../../components/Notice';
import {getUncertaintyWarning} from '../../../domain/confidence';
import {useResult} from '../useResult';

export default function UncertaintyNotice() {
  const {t} = useTranslation();
  const {reply} = useResult();
  const warning = getUncertaintyWarning(reply, t);

  return warning && <Notice tone="warning" icon="help-circle" {...warning} />;
}
