export const device = {
  picker: { cancel: 'Cancel', confirm: 'Done', japanTime: 'Japan time' },
  notificationChannels: {
    alert: 'Safety alerts',
    quiet: 'Climb status',
  },
};
