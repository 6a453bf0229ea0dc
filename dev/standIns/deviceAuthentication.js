import { createDeviceAuthentication } from '@rovedesk/frontend/src/services/vault/deviceAuthentication';
import { Platform } from 'react-native';

const LABELS_BY_OUTCOME = { passed: 'Pass', failed: 'Fail', unavailable: 'No passcode' };

function createElement(tagName, properties) {
  return Object.assign(document.createElement(tagName), properties);
}

function showBrowserPrompt(promptMessage) {
  const dialog = createElement('dialog', {
    ariaLabel: 'Simulated biometric check',
    style:
      'display:grid;gap:8px;width:260px;padding:20px;border:0;border-radius:20px;font:15px system-ui;text-align:center;color-scheme:light dark',
  });
  const buttons = Object.entries(LABELS_BY_OUTCOME).map(([outcome, label]) =>
    createElement('button', {
      textContent: label,
      style: 'min-height:44px;border:0;border-radius:12px;font:600 15px system-ui',
      onclick: () => dialog.close(outcome),
    }),
  );
  dialog.append(
    createElement('strong', { textContent: dialog.ariaLabel }),
    createElement('p', { textContent: promptMessage, style: 'margin:0 0 8px' }),
    ...buttons,
  );
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue || 'failed');
    });
  });
}

/** A browser has no biometrics, so there a prompt asks for the outcome. A phone runs its real check. */
export function createDevDeviceAuthentication() {
  if (Platform.OS !== 'web') return createDeviceAuthentication();
  return { hasDeviceLock: async () => true, authenticate: showBrowserPrompt };
}
