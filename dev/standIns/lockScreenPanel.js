import { darkTheme, lightTheme } from '@rovedesk/frontend/src/config/theme';
import { formatElapsed } from '@rovedesk/frontend/src/screens/time/timeFormat';
import { formatTime } from '@rovedesk/frontend/src/utils/format';

const { colors } = lightTheme;
const BUTTON_STYLE = 'border:0;border-radius:22px;padding:13px 22px;font:700 15px system-ui;cursor:pointer';
const STYLES = {
  // Narrower than the page's gutter, so that it covers no control.
  sideButton: `position:fixed;top:45%;right:0;width:10px;height:64px;padding:0;border:0;border-radius:6px 0 0 6px;cursor:pointer;background:${colors.accent}`,
  screen: `position:fixed;inset:0;z-index:1000;display:flex;flex-direction:column;align-items:center;justify-content:space-around;font:15px system-ui;color:${colors.onHeader};background:${darkTheme.colors.header}`,
  activity: `display:grid;grid-template-columns:1fr auto;gap:4px 12px;align-items:center;width:min(320px,82vw);padding:16px;border-radius:22px;background:${colors.header}`,
  stop: `${BUTTON_STYLE};color:${colors.onAccent};background:${colors.accent}`,
  unlock: `${BUTTON_STYLE};color:inherit;background:${colors.headerInset}`,
};

function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

/** A lock screen for the browser. While a timer runs, a side button at the right edge opens it. */
export function createLockScreenPanel() {
  let timer = null;
  let handleStop = null;
  let intervalId = null;

  const clock = createElement('div', { style: 'font-size:56px;font-weight:200' });
  const elapsed = createElement('div', { role: 'timer', style: 'font-size:28px;font-weight:700' });
  const title = createElement('strong', { style: 'grid-column:1/3' });
  const subtitle = createElement('small', { style: 'grid-column:1/3' });
  const stopButton = createElement('button', { style: STYLES.stop, onclick: requestStop }, 'Stop');
  const activity = createElement('div', { style: STYLES.activity }, elapsed, stopButton, title, subtitle);
  const unlockButton = createElement('button', { style: STYLES.unlock, onclick: unlockScreen }, 'Unlock');
  const screenProperties = { role: 'dialog', ariaLabel: 'Lock screen', style: STYLES.screen };
  const screen = createElement('div', screenProperties, clock, unlockButton);
  const sideButton = createElement('button', {
    title: 'Lock the phone',
    style: STYLES.sideButton,
    onclick: lockScreen,
  });

  function requestStop() {
    handleStop({ entryId: timer.entryId, stoppedAt: Date.now() });
  }

  function updateClocks() {
    clock.textContent = formatTime(Date.now());
    if (timer) elapsed.textContent = formatElapsed(Date.now() - timer.startedAt);
  }

  function lockScreen() {
    updateClocks();
    intervalId ??= setInterval(updateClocks, 1000);
    document.body.append(screen);
  }

  function unlockScreen() {
    clearInterval(intervalId);
    intervalId = null;
    screen.remove();
  }

  async function show(nextTimer) {
    timer = nextTimer;
    title.textContent = timer.title;
    subtitle.textContent = timer.subtitle;
    clock.after(activity);
    document.body.append(sideButton);
  }

  async function hide() {
    timer = null;
    activity.remove();
    sideButton.remove();
  }

  function setStopHandler(handler) {
    handleStop = handler;
  }

  return { show, hide, setStopHandler };
}
