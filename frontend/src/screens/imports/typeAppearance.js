export const TYPE_APPEARANCE = {
  clients: { icon: 'business', tone: 'blue' },
  contacts: { icon: 'people', tone: 'purple' },
  assets: { icon: 'hardware-chip', tone: 'green' },
  passwords: { icon: 'key', tone: 'amber' },
};
