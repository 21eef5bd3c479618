import {createSample} from '../createSample';
import {repeatShape} from '../drawing/render';
import {drawSheet, drawTable} from '../drawing/surfaces';
import wordingByLanguage from '../wording/quiz.json';

const CARD = {x: 250, y: 360, width: 1000, height: 1280};
const OPTIONS = [
  'A) Oxygen',
  'B) Carbon dioxide',
  'C) Nitrogen',
  'D) Hydrogen',
];
const OPTIONS_TOP = 900;
const OPTION_SPACING = 170;

function drawOptionBox(index) {
  return `<rect x="330" y="${OPTIONS_TOP + index * OPTION_SPACING}" width="840" height="136" rx="28" fill="#e6f1f8"/>`;
}

function buildDrawing() {
  const headingStyle = {x: 330, size: 68, font: 'heading'};
  return {
    rotation: 1,
    artwork: `
      ${drawTable()}
      <g transform="rotate(-6 750 1000)">${drawSheet({...CARD, color: '#f0b63c'})}</g>
      <g transform="rotate(3 750 1000)">${drawSheet({...CARD, color: '#16689b'})}</g>
      ${drawSheet(CARD)}
      <rect x="330" y="524" width="120" height="10" rx="5" fill="#f0b63c"/>
      ${repeatShape(OPTIONS.length, drawOptionBox)}`,
    textRuns: [
      {
        ...headingStyle,
        text: 'SCIENCE QUIZ',
        y: 490,
        size: 40,
        color: '#12557f',
      },
      {...headingStyle, text: 'Which gas do plants', y: 680},
      {...headingStyle, text: 'take in to make sugar?', y: 776},
      ...OPTIONS.map((text, index) => ({
        text,
        x: 380,
        y: OPTIONS_TOP + 86 + index * OPTION_SPACING,
        size: 52,
      })),
    ],
  };
}

export const quiz = createSample({
  id: 'quiz',
  label: 'Quiz card',
  wordingByLanguage,
  buildDrawing,
  buildDetails: wording => ({
    category: 'quiz',
    question: wording.title,
    explanation: wording.explanation,
    answer: wording.answer,
  }),
});
