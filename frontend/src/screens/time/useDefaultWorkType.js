import { useDeviceValue } from '../../hooks/useDeviceValue';
import { useWorkspace } from '../../hooks/useMember';

/** The work type that the member last chose on this device, while the workspace still has it. */
export function useDefaultWorkType() {
  const { workTypes } = useWorkspace();
  const [lastWorkType, setLastWorkType] = useDeviceValue('time.lastWorkType');
  return [workTypes.includes(lastWorkType) ? lastWorkType : workTypes[0], setLastWorkType];
}
