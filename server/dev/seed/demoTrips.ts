export interface DemoTrip {
  placeNames: string[];
  /** One record is made for each title. */
  titles: string[];
  body: { en: string; ja: string };
  note: { en: string; ja: string };
}

export const DEMO_TRIPS: DemoTrip[] = [
  {
    placeNames: ['Kamikochi', 'Mae-Hotakadake', 'Kamikochi'],
    titles: [
      'Mae-Hotakadake',
      '前穂高岳 重太郎新道を日帰りで',
      'First frost on Mae-Hotaka',
      '快晴の前穂高岳',
      '岳沢から前穂へ',
      'Mae-Hotaka with old friends',
    ],
    body: {
      en: 'Clear until noon. The ladders above the hut were dry, with frost in the shade.\n\nWe wore helmets from Dakesawa Hut, and left our packs at Kimikodaira for the last scramble.',
      ja: '昼までは快晴。小屋から上のはしごは乾いていましたが、日陰には霜が残っていました。\n\n岳沢小屋からヘルメットを着用し、紀美子平に荷物を置いて山頂を往復しました。',
    },
    note: {
      en: 'Loose rock below the chains. Wait for the party above.',
      ja: '鎖場の下は浮石が多いので、先行パーティーを待ってから。',
    },
  },
  {
    placeNames: ['Tokusawa', 'Chogatake', 'Yokoo', 'Tokusawa'],
    titles: [
      'Dawn on Chogatake',
      '蝶ヶ岳から槍穂高の大展望',
      '長塀尾根から蝶ヶ岳',
      'Chogatake loop in the mist',
      '紅葉の蝶ヶ岳 周回',
    ],
    body: {
      en: 'A long pull through the forest, then the whole Yari-Hotaka ridge at once. The descent to Yokoo is steep and full of roots.',
      ja: '長い樹林帯を抜けると、槍・穂高の稜線が目の前に。横尾への下りは急で、木の根に注意が必要です。',
    },
    note: {
      en: 'Strong west wind on the ridge. Put a layer on before the tree line.',
      ja: '稜線は西風が強い。森林限界の手前で一枚着ておくと安心。',
    },
  },
  {
    placeNames: ['Kamikochi', 'Yakedake', 'Kamikochi'],
    titles: [
      '焼岳 噴煙を間近に',
      'Yakedake before the crowds',
      '上高地から焼岳',
      'はじめての北アルプスは焼岳',
    ],
    body: {
      en: 'The long ladder is in place and feels solid. A smell of sulphur all the way from the hut to the top.',
      ja: '長いはしごは設置されていて安定しています。小屋から山頂までは硫黄のにおいが続きました。',
    },
    note: { en: 'No water after the trailhead.', ja: '登山口から先に水場はありません。' },
  },
  {
    placeNames: ['Yokoo', 'Oku-Hotakadake', 'Kimikodaira', 'Kamikochi'],
    titles: [
      '涸沢から奥穂高岳、吊尾根へ',
      'Oku-Hotakadake traverse',
      '奥穂高岳 ザイテングラート',
      '秋の穂高縦走',
    ],
    body: {
      en: 'Left Yokoo by headlamp. The rowans in Karasawa are turning, and the ridge to Kimikodaira was dry throughout.',
      ja: '横尾をヘッドランプで出発。涸沢のナナカマドが色づき始め、吊尾根は終始乾いていました。',
    },
    note: { en: 'A queue at the ladders above the hut.', ja: '山荘上のはしごで少し渋滞。' },
  },
  {
    placeNames: ['Yokoo', 'Yarigatake', 'Yokoo'],
    titles: ['憧れの槍ヶ岳', 'Yarigatake by Yarisawa', '槍沢から槍の穂先へ', '雲海の槍ヶ岳'],
    body: {
      en: 'The spire stays in view for the last three hours and never seems to get closer. Worth every step.',
      ja: '最後の3時間は穂先が見えているのに、なかなか近づきません。それでも山頂の眺めは格別でした。',
    },
    note: { en: 'The last stream is flowing well.', ja: '最後の水場は十分に出ています。' },
  },
  {
    placeNames: ['Kamikochi', 'Yokoo', 'Karasawa Hut', 'Yokoo', 'Kamikochi'],
    titles: ['紅葉の涸沢カール', 'A long walk to Karasawa', '梓川沿いに涸沢まで'],
    body: {
      en: 'Flat and easy along the river as far as Yokoo, then a steady climb into the cirque.',
      ja: '横尾までは梓川沿いの平らな道。本谷橋から先は、カールに向かって登りが続きます。',
    },
    note: { en: 'Monkeys on the path near the bridge.', ja: '橋の近くでサルの群れに会いました。' },
  },
];
