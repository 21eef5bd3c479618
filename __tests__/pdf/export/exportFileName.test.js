import fc from 'fast-check';
import {buildExportFileName} from '../../../includes/pdf/export/exportFileName';

// 10 January in the test's time zone.
const ANALYSIS = {category: 'document', createdAt: '2027-01-09T23:30:00Z'};

it.each([
  ['Bußgeld März 100%', 'Klarvo-2027-01-10-bussgeld-marz-100.pdf'],
  ['Hóa đơn điện', 'Klarvo-2027-01-10-hoa-don-dien.pdf'],
  ['../<img src=x>', 'Klarvo-2027-01-10-img-src-x.pdf'],
  ['فاتورة 400', 'Klarvo-2027-01-10-document.pdf'],
  ['?!', 'Klarvo-2027-01-10-document.pdf'],
])('names the title "%s" %s', (title, expected) => {
  expect(buildExportFileName({...ANALYSIS, title})).toBe(expected);
});

it('is short and ASCII for any title', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string({unit: 'binary'}), fc.string({size: 'large'})),
      title => {
        expect(buildExportFileName({...ANALYSIS, title})).toMatch(
          /^Klarvo-2027-01-10-[a-z\d-]{1,40}\.pdf$/,
        );
      },
    ),
  );
});
