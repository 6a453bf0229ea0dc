export function createServerPushStandIn() {
  return null;
}
