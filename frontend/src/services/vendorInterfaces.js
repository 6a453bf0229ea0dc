// The services that have no built-in vendor. An entry point hands each in, or passes null.
const METHODS_BY_INTERFACE = {
  // PushService: register() -> token, onReceive(handler) -> unsubscribe, send(memberId, alert)
  push: ['register', 'onReceive', 'send'],
  // BillingService: getEntitlements() -> { plan, seats }, purchase(id), restore()
  billing: ['getEntitlements', 'purchase', 'restore'],
  // MediaStore: upload(file) -> { storageKey }, getUrl(storageKey) -> URL, remove(storageKey)
  media: ['upload', 'getUrl', 'remove'],
};

export function assertVendorInterfaces(services) {
  for (const [name, methods] of Object.entries(METHODS_BY_INTERFACE)) {
    const missingMethod =
      services[name] && methods.find((method) => typeof services[name][method] !== 'function');
    if (missingMethod)
      throw new Error(`Invalid configuration: services.${name} has no method ${missingMethod}`);
  }
}
