import type { weather as english } from '../en/weather';

export const weather: typeof english = {
  title: '山の天気',
  refresh: '予報を更新',
  refreshing: '更新中',
  loadedAt: '{{time}} 取得（{{age}}）',
  today: '今日 {{date}}',
  pastDay: '過去の予報',
  climbDay: '登山予定日',
  temperature: '気温',
  wind: '風速',
  conditions: {
    clear: '晴れ',
    partlyCloudy: '晴れ時々くもり',
    cloudy: 'くもり',
    fog: '霧',
    rain: '雨',
    sleet: 'みぞれ',
    snow: '雪',
    thunderstorm: '雷雨',
  },
  indexes: { A: '登山に適する', B: '注意が必要', C: '登山に不向き' },
  outdated: '予報の期間を過ぎています。判断には使わないでください。',
  beyondForecast: '下山予定の{{date}}は予報の期間外です。日が近づいたら確認してください。',
  caution: '山の天気は急変します。登山指数がAでも、空の様子を見ながら行動してください。',
  source: '提供：{{source}}',
  showingSaved: '前回取得した予報を表示しています。',
  renew: '再開する',
  failures: {
    signedOut: {
      title: 'ログインして予報を見る',
      message: '山の天気は、天気予報プランの購入または予報会社の会員連携でご覧いただけます。',
      banner: '更新するには再ログインしてください',
    },
    offline: {
      title: '保存された予報がありません',
      message:
        '現在オフラインです。電波のある場所で一度開くか、ルートをダウンロードしておくと、山の中でも読めます。',
    },
    notEntitled: { banner: '予報の利用期間が終了しました' },
    noForecast: {
      title: 'この地点の予報はありません',
      message: '予報の対象外の地点です。近くの高い山頂を選んでみてください。',
      banner: 'この地点の新しい予報はありません',
    },
    notConfigured: {
      title: '天気予報は利用できません',
      message: 'このサービスは、まだ予報会社と接続されていません。',
      banner: '天気予報は利用できません',
    },
    unavailable: {
      title: '予報を取得できませんでした',
      message: '天気予報サービスから応答がありません。しばらくしてからお試しください。',
      banner: '予報を更新できませんでした',
    },
  },
  offer: {
    title: '山の天気を3日分チェック',
    message: '山岳専門の予報会社による風速・気温・登山指数。圏外でも読めます。',
    link: '予報会社のアカウントを連携',
  },
  account: {
    title: '天気予報の会員連携',
    intro:
      '予報会社の有料会員の方は、アカウントを連携すると追加料金なしで山の天気をご覧いただけます。',
    offline: '連携には電波が必要です。',
    refused: 'メールアドレスかパスワードが正しくありません。',
    activeTitle: '連携済みです',
    activeMessage: '{{email}}\n{{date}}まで有効',
    inactiveTitle: '有料会員ではありません',
    inactiveMessage:
      '{{email}} は連携済みですが、有料会員の期間外です。予報会社で更新するか、天気予報プランをご購入ください。',
    unlinkMessage: '予報会社の会員契約はそのまま続きます。取得済みの予報はこの端末に残ります。',
    signedOutTitle: 'ログインして連携する',
    signedOutMessage: '連携はShirubeのアカウントに保存され、機種変更後も引き継がれます。',
  },
};
