import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getStartPath, getTabSections, getVisibleSections } from '../../frontend/src/config/sections.js';

const listIds = (sections) => sections.map(({ id }) => id);
const buildViewer = (prefs) => ({ role: 'viewer', prefs });

test('a tab that the role has lost is skipped', () => {
  assert.deepEqual(listIds(getTabSections(buildViewer({ tabs: ['vault', 'home'] }))), ['home']);
});

test('a start screen that the role has lost falls back to the first tab', () => {
  assert.equal(getStartPath(buildViewer({ startScreen: 'vault', tabs: ['vault', 'home'] })), '/home');
});

test('with no usable start screen or tab, the app starts on More', () => {
  assert.equal(
    getStartPath(buildViewer({ startScreen: 'vault', tabs: ['home'], hidden: ['home'] })),
    '/more',
  );
});

test('Settings cannot be hidden', () => {
  assert.ok(listIds(getVisibleSections(buildViewer({ hidden: ['settings'] }))).includes('settings'));
});
