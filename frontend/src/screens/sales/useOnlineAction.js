import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../context/DialogProvider';
import { useCommands } from '../../hooks/useCommands';

/**
 * `runCommand(command, input, { promptKey, onSuccess })` calls an online command, after asking the question
 * `sales.prompts.<promptKey>` when one is named. `isRunning` drives a button's spinner. `onSuccess` is
 * skipped once the member has left the screen, so that a late response cannot navigate.
 */
export function useOnlineAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const { call } = useCommands();
  const [isRunning, setIsRunning] = useState(false);

  function askToConfirm(promptKey) {
    return dialogs.confirm({
      ...t(`sales.prompts.${promptKey}`, { returnObjects: true }),
      isDestructive: true,
    });
  }

  async function runCommand(command, input, { promptKey, onSuccess } = {}) {
    if (isRunning || (promptKey && !(await askToConfirm(promptKey)))) return;
    setIsRunning(true);
    const { ok, value } = await call(command, input);
    setIsRunning(false);
    if (ok && navigation.isFocused()) onSuccess?.(value);
  }

  return { isRunning, runCommand };
}
