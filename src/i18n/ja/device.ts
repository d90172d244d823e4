import type { device as english } from '../en/device';

export const device: typeof english = {
  notificationChannels: {
    alert: '安全に関する警告',
    quiet: '登山の状況',
  },
};
