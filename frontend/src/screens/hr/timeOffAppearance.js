export const TIME_OFF_ICONS = { holiday: 'sunny', sick: 'medkit', personal: 'home', training: 'school' };
export const TIME_OFF_STATUS_TONES = {
  requested: 'amber',
  approved: 'green',
  rejected: 'red',
  cancelled: 'grey',
};
