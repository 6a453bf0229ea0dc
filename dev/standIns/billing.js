export function createBillingStandIn() {
  return null;
}
