export const device = {
  notificationChannels: {
    alert: 'Safety alerts',
    quiet: 'Climb status',
  },
};
