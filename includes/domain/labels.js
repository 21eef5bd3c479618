/** The separator is translated, because a middle dot resembles the Arabic and Persian zero. */
export function joinLabels(labels, translate) {
  return labels.filter(Boolean).join(translate('common.separator'));
}

/** Returns the category's name, followed by the type for a document. */
export function describeCategory({category, docType}, translate) {
  return joinLabels(
    [
      translate(`category.${category}`),
      docType && translate(`documentType.${docType}`),
    ],
    translate,
  );
}
