const CATEGORIES_WITH_ADVICE = ['landmark', 'nature', 'quiz'];

export function getConfidenceLabel({confidence}, translate) {
  return translate(`confidence.${confidence}`);
}

/** Returns `{title, message}` for an uncertain landmark, nature or quiz `reply`, else null. */
export function getUncertaintyWarning(reply, translate) {
  const {category} = reply.details;
  if (
    reply.confidence !== 'uncertain' ||
    !CATEGORIES_WITH_ADVICE.includes(category)
  ) {
    return null;
  }
  return {
    title: getConfidenceLabel(reply, translate),
    message: translate(`confidence.advice.${category}`),
  };
}
