import {SYSTEM_PROMPT} from './systemPrompt.js';

const languageNames = new Intl.DisplayNames('en', {type: 'language'});

function getLanguageName(language) {
  return languageNames.of(language === 'zh' ? 'zh-Hans' : language);
}

function buildPageParts({image, text}, pageIndex) {
  // As a JSON string, page text cannot end its own block or imitate the lines around it.
  const textPart = {
    type: 'text',
    text: `Page ${pageIndex + 1}, recognized text: ${JSON.stringify(text)}`,
  };
  if (!image) {
    return [textPart];
  }
  const url = `data:image/jpeg;base64,${image}`;
  return [textPart, {type: 'image_url', image_url: {url}}];
}

/** The system message is identical for every request, so that the endpoint can cache it. */
export function buildMessages({pages, category, language}) {
  const settingsPart = {
    type: 'text',
    text: `Category hint: ${category}\nReader's language: ${getLanguageName(language)}`,
  };
  return [
    {role: 'system', content: SYSTEM_PROMPT},
    {role: 'user', content: [...pages.flatMap(buildPageParts), settingsPart]},
  ];
}
