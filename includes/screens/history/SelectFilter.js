import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import OptionRow from '../../components/OptionRow';
import RowGroup from '../../components/RowGroup';
import Sheet from '../../components/Sheet';
import FilterChip from './FilterChip';

/** A chip that opens a sheet of `options`, `[{value, label, icon}]`. Null is no filter. */
export default function SelectFilter({title, options, value, onChange}) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isActive = value !== null;
  const {label} = options.find(option => option.value === value);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectOption(option) {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <>
      <FilterChip
        label={isActive ? label : title}
        aria-label={
          isActive
            ? t('history.filter.selected', {filter: title, value: label})
            : title
        }
        icon="chevron-down"
        isActive={isActive}
        onPress={openSheet}
      />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={title}>
          <RowGroup>
            {options.map(option => (
              <OptionRow
                key={option.label}
                label={option.label}
                icon={option.icon}
                isSelected={option.value === value}
                onPress={() => selectOption(option)}
              />
            ))}
          </RowGroup>
        </View>
      </Sheet>
    </>
  );
}
