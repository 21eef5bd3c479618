import {useTranslation} from 'react-i18next';
import {LEAD_DAY_OPTIONS} from '../domain/settings';
import SegmentedControl from './SegmentedControl';

export default function LeadDaysPicker({label, value, onChange}) {
  const {t} = useTranslation();
  const options = LEAD_DAY_OPTIONS.map(count => ({
    value: count,
    label: t('leadDays.option', {count}),
  }));

  return (
    <SegmentedControl
      label={label}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
