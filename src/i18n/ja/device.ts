import type { device as english } from '../en/device';

export const device: typeof english = {
  picker: { cancel: 'キャンセル', confirm: '完了', japanTime: '日本時間' },
  notificationChannels: {
    alert: '安全に関する警告',
    quiet: '登山の状況',
  },
};
