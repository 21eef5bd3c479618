import {normalizeDigits} from '../../../includes/domain/digits';

describe('normalizeDigits', () => {
  it.each(['٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹', '०१२३४५६७८९', '０１２３４５６７８９'])(
    'converts %s to ASCII',
    digits => {
      expect(normalizeDigits(digits)).toBe('0123456789');
    },
  );

  it('keeps all other characters', () => {
    expect(normalizeDigits('Maß ۵ m²')).toBe('Maß 5 m²');
  });
});
