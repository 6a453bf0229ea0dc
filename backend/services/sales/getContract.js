export function getContract(store, contractId) {
  return store.getExisting(`contracts/${contractId}`, 'That contract no longer exists.');
}
