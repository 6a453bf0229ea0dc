const FIXED_ENTITLEMENTS = { plan: 'Team', seats: 12 };

/** A BillingService for both the app and the functions. A purchase succeeds and changes nothing. */
export function createBillingStandIn() {
  const getEntitlements = async () => FIXED_ENTITLEMENTS;
  return { getEntitlements, purchase: getEntitlements, restore: getEntitlements };
}
