export const ANALYSIS_REQUEST = {
  pages: [{image: '/9j/4AAQSkZJRg==', text: 'Solingen rostfrei'}],
  category: 'auto',
  language: 'en',
};

export const REPLY = {
  title: 'Scissors',
  summary: 'A pair of scissors on a table.',
  confidence: 'likely',
  glossaryTerms: [],
  details: {category: 'unknown', isUnreadable: false, explanation: 'A tool.'},
};

export const MODEL_RESULT = {
  content: JSON.stringify(REPLY),
  usage: {inputTokenCount: 4200, outputTokenCount: 61},
};

export function buildCompletion(choiceOverrides) {
  return {
    choices: [
      {
        finish_reason: 'stop',
        message: {role: 'assistant', content: MODEL_RESULT.content},
        ...choiceOverrides,
      },
    ],
    usage: {prompt_tokens: 4200, completion_tokens: 61},
  };
}
