import type { purchases as english } from '../en/purchases';

export const purchases: typeof english = {
  title: '購入',
  products: {
    forecastPlan: {
      title: '天気予報プラン',
      description: '3日分の風速・気温・登山指数を、圏外でも確認できます。',
      buy: '天気予報プランを購入',
    },
    adRemoval: {
      title: '広告の非表示',
      description: '一度の購入で、計画と記録の一覧に広告が表示されなくなります。',
      buy: '広告を非表示にする',
    },
  },
  owned: '購入済み',
  active: '利用中',
  activeUntil: '{{date}}まで有効',
  includedInMembership: '会員連携で利用中',
  restore: '購入を復元',
  signedOut: '購入にはログインが必要です。購入内容はアカウントに保存されます。',
  offline: '購入には電波が必要です',
  noStore: 'このバージョンのShirubeは、アプリストアの課金に対応していません。',
  alwaysFree:
    '価格はお支払いの前にストアの画面に表示されます。地図、ナビ、登山届、現在地の共有は、購入なしで使えます。',
  outcomes: {
    purchased: { title: '購入が完了しました', message: 'ありがとうございます。すぐに使えます。' },
    restored: { title: '購入を復元しました', message: 'すぐに使えます。' },
    unconfirmed: {
      title: 'お支払い済み・反映待ちです',
      message: '購入情報は保存されており、自動で再送されます。再購入は不要です。',
    },
    pending: {
      title: 'ストアの承認待ちです',
      message: 'お支払いが承認されたら「購入を復元」をタップしてください。',
    },
    cancelled: { title: '購入をキャンセルしました', message: '料金はかかっていません。' },
    failed: {
      title: '購入できませんでした',
      message: 'ストアのお支払い方法を確認して、もう一度お試しください。',
    },
    receiptRefused: {
      title: 'ストアで購入を確認できませんでした',
      message: '請求があった場合は、あとで「購入を復元」を試すか、ストアに返金をご依頼ください。',
    },
    receiptUsed: {
      title: '別のアカウントで購入されています',
      message: '購入したときのShirubeアカウントでログインしてください。',
    },
    nothingToRestore: {
      title: '復元できる購入はありません',
      message: 'このストアアカウントに有効な購入はありません。',
    },
    unavailable: { title: '現在は購入できません', message: '料金はかかっていません。' },
  },
  ad: {
    label: '広告',
    forecast: {
      title: '山頂の風を、出発前に',
      message: '天気予報プランなら、3日分の予報を圏外でも確認できます。',
    },
    sharing: {
      title: '家族に現在地を届けよう',
      message: 'リンクを送るだけ。見る人にアプリは要りません。',
    },
  },
};
