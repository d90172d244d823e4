import type { watch as english } from '../en/watch';

export const watch: typeof english = {
  title: 'Wear OS ウォッチ',
  connection: {
    checking: 'ウォッチを探しています…',
    connected: '接続中。ルートを外れると振動します。',
    outOfReach: '未接続。Bluetoothをオンにして近づけてください。',
    none: '未設定。ウォッチにShirubeをインストールしてください。',
    unknown: '接続を確認できません。再確認しています…',
  },
};
