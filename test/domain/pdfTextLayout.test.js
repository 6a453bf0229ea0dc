import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFontStack } from '../../backend/services/pdf/fonts.js';
import { layOutParagraph } from '../../backend/services/pdf/textLayout.js';

const FIRST_NAME = 'דנה';
const LAST_NAME = 'כהן';
const [ARABIC_ONE, ARABIC_TWO] = '١٢';

const fontStack = createFontStack('regular');

/** Returns each line's runs from left to right. Every character is one point wide. */
function layOutRuns(paragraph, width = 100) {
  return layOutParagraph(paragraph, { width, fontStack, measureRun: ({ text }) => text.length }).lines;
}

const joinRuns = (runs) => runs.map(({ text }) => text).join('');

for (const [description, paragraph, expected] of [
  ['right-to-left words are reversed', `${FIRST_NAME} ${LAST_NAME}`, `${LAST_NAME} ${FIRST_NAME}`],
  ['a Latin phrase keeps its order in Hebrew', `${FIRST_NAME} Wi-Fi 6.`, `.Wi-Fi 6 ${FIRST_NAME}`],
  ['a Hebrew name keeps its position in English', `Dr ${FIRST_NAME} Ltd`, `Dr ${FIRST_NAME} Ltd`],
  ['brackets are mirrored in Hebrew', `${FIRST_NAME} (${LAST_NAME})`, `(${LAST_NAME}) ${FIRST_NAME}`],
]) {
  test(description, () => assert.deepEqual(layOutRuns(paragraph).map(joinRuns), [expected]));
}

test('Arabic digits are separate runs from left to right, which fontkit cannot reverse', () => {
  const [runs] = layOutRuns(ARABIC_ONE + ARABIC_TWO);
  assert.deepEqual(
    runs.map(({ text }) => text),
    [ARABIC_ONE, ARABIC_TWO],
  );
});

test('a wrapped right-to-left paragraph starts with its first word', () => {
  const lines = layOutRuns(`${FIRST_NAME} ${LAST_NAME}`, 5);
  assert.deepEqual(
    lines.map((runs) => joinRuns(runs).trim()),
    [FIRST_NAME, LAST_NAME],
  );
});

test('no Chinese line starts with a full stop', () => {
  assert.deepEqual(layOutRuns('维护网络。', 4).map(joinRuns), ['维护网', '络。']);
});

for (const [language, word, family] of [
  ['Japanese', '直す', 'noto-sans-jp'],
  ['Traditional Chinese', '臺北', 'noto-sans-tc'],
  ['Urdu', 'ٹیسٹ', 'noto-sans-arabic'],
]) {
  test(`every character of a word in ${language} is set in ${family}`, () => {
    for (const { font } of layOutRuns(word)[0]) assert.match(font.postscriptName, new RegExp(family));
  });
}
