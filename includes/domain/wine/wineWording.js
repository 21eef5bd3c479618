import {joinLabels} from '../labels';

// Both functions return `{label, value, note}`. Without a `value`, `note` says why.

export function describeVintage({vintage}, translate) {
  const label = translate('wine.vintage');
  return vintage
    ? {label, value: String(vintage), note: null}
    : {label, value: null, note: translate('wine.noVintage')};
}

export function describeGrapes({grapes, isGrapeInferred}, translate) {
  const names = grapes.filter(name => name.trim() !== '');
  const label = translate(names.length > 1 ? 'wine.grapes' : 'wine.grape');
  if (names.length === 0) {
    return {label, value: null, note: translate('wine.noGrape')};
  }
  return {
    label,
    value: joinLabels(names, translate),
    note: isGrapeInferred ? translate('wine.typicalGrape') : null,
  };
}
