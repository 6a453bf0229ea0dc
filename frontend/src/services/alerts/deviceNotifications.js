import { ACTIONS_BY_CATEGORY, TEXT_INPUT_ACTIONS } from '@rovedesk/backend/domain/alerts.js';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { t } from 'i18next';
import { Platform } from 'react-native';

const RESPONSE_TASK_NAME = 'rovedesk-alert-response';
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

function buildAction(identifier) {
  const hasTextInput = TEXT_INPUT_ACTIONS.includes(identifier);
  return {
    identifier,
    buttonTitle: t(`alerts.actions.${identifier}`),
    ...(hasTextInput && {
      textInput: { submitButtonTitle: t('alerts.send'), placeholder: t(`alerts.placeholders.${identifier}`) },
    }),
    // iOS runs no task for an action. Android ignores `isAuthenticationRequired`, but opening the app
    // makes it ask for an unlock.
    options: { isAuthenticationRequired: true, opensAppToForeground: Platform.OS === 'ios' || hasTextInput },
  };
}

async function configureSystem() {
  if (Platform.OS === 'android') {
    const { HIGH, MAX } = Notifications.AndroidImportance;
    for (const [channelId, importance] of Object.entries({ alerts: HIGH, urgent: MAX })) {
      await Notifications.setNotificationChannelAsync(channelId, {
        name: t(`alerts.channels.${channelId}`),
        importance,
      });
    }
    await Notifications.registerTaskAsync(RESPONSE_TASK_NAME);
  }
  for (const [category, actions] of Object.entries(ACTIONS_BY_CATEGORY)) {
    await Notifications.setNotificationCategoryAsync(category, actions.map(buildAction));
  }
}

// A background task receives the content unmapped, with its data still in `dataString`.
function getNotificationAlert({ request: { content } }) {
  return (content.data ?? JSON.parse(content.dataString ?? '{}')).alert ?? null;
}

// iOS shows a visible push without asking the app. On Android every push passes through `present`.
async function disableRemotePushes() {
  if (Platform.OS === 'ios') await Notifications.unregisterForNotificationsAsync();
}

/** The phone's notification centre. A permission is `granted`, `undetermined` or `denied`. */
export function createDeviceNotifications() {
  let configuration = null;

  /** Call at module scope. `handleResponse({ alert, action, text })` can get one response several times. */
  function start(handleResponse) {
    async function forwardResponse({ notification, actionIdentifier, userText }) {
      const alert = getNotificationAlert(notification);
      if (!alert) return;
      const action = actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER ? 'open' : actionIdentifier;
      await handleResponse({ alert, action, text: userText });
      Notifications.clearLastNotificationResponse();
    }

    defineTask(RESPONSE_TASK_NAME, async ({ data }) => {
      if (data?.actionIdentifier) await forwardResponse(data);
    });
    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
    Notifications.addNotificationResponseReceivedListener(forwardResponse);
    configuration = configureSystem();

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) forwardResponse(launchResponse);
  }

  async function getPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  }

  async function requestPermission() {
    await configuration; // Android shows no prompt until a channel exists.
    await Notifications.requestPermissionsAsync();
  }

  async function present({ alert, category, subtitle }) {
    await configuration;
    await Notifications.scheduleNotificationAsync({
      identifier: alert.id,
      content: {
        title: alert.title,
        subtitle,
        body: alert.body,
        data: { alert },
        sound: true,
        interruptionLevel: alert.urgent ? 'timeSensitive' : 'active',
        ...(category && { categoryIdentifier: category }),
      },
      trigger: Platform.OS === 'android' ? { channelId: alert.urgent ? 'urgent' : 'alerts' } : null,
    });
  }

  // dismissAllNotificationsAsync would also remove the running timer's notification.
  async function dismissAll() {
    const notifications = (await Notifications.getPresentedNotificationsAsync()).filter(getNotificationAlert);
    await Promise.all(
      notifications.map(({ request }) => Notifications.dismissNotificationAsync(request.identifier)),
    );
  }

  return {
    start,
    getPermission,
    requestPermission,
    present,
    dismiss: Notifications.dismissNotificationAsync,
    dismissAll,
    disableRemotePushes,
    setBadgeCount: Notifications.setBadgeCountAsync,
  };
}
