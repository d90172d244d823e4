import type { Area } from './placeSchemas';

/** The ready-made download areas, roughly from north to south. */
export const AREAS: Area[] = [
  {
    id: '93de7189-3782-47ee-b4eb-2eff74cb3172',
    name: '利尻山',
    englishName: 'Rishiri',
    bbox: [141.15, 45.11, 141.33, 45.25],
  },
  {
    id: '102afebb-1a10-44fb-876f-c884e38d844a',
    name: '知床・羅臼岳',
    englishName: 'Shiretoko and Rausudake',
    bbox: [145.05, 44.02, 145.22, 44.16],
  },
  {
    id: '3389b3e5-fca7-4007-a85f-da967a7fbaae',
    name: '大雪山・トムラウシ',
    englishName: 'Daisetsuzan and Tomuraushi',
    bbox: [142.74, 43.45, 143.0, 43.75],
  },
  {
    id: '288df0b3-b65b-4c90-8a13-2494e5a350c4',
    name: '八甲田山',
    englishName: 'Hakkoda',
    bbox: [140.8, 40.58, 140.97, 40.71],
  },
  {
    id: '419ac63a-d184-401a-9d7d-1c382b6f29a4',
    name: '鳥海山',
    englishName: 'Chokaisan',
    bbox: [139.94, 39.02, 140.13, 39.16],
  },
  {
    id: '10c99f4c-5275-4966-845c-f292141acbe4',
    name: '飯豊連峰',
    englishName: 'Iide Range',
    bbox: [139.6, 37.76, 139.84, 37.95],
  },
  {
    id: '34adcb86-24bd-4ef5-9a82-78457a1b2e36',
    name: '尾瀬',
    englishName: 'Oze',
    bbox: [139.15, 36.86, 139.36, 37.0],
  },
  {
    id: 'ee872f3f-a0fd-4486-9457-75ba057e11db',
    name: '谷川岳',
    englishName: 'Tanigawadake',
    bbox: [138.8, 36.78, 139.0, 36.9],
  },
  {
    id: '6556c35f-cf7a-4cba-89f0-83c26a14c2e9',
    name: '雲取山・奥多摩',
    englishName: 'Kumotoriyama and Okutama',
    bbox: [138.9, 35.76, 139.18, 35.94],
  },
  {
    id: 'e32a375b-e3f1-4d8c-b28c-0853898f0c3e',
    name: '高尾山・陣馬山',
    englishName: 'Takaosan and Jinbasan',
    bbox: [139.14, 35.6, 139.29, 35.68],
  },
  {
    id: '144a4cfd-87e8-410a-8de2-d086f18a32b8',
    name: '丹沢',
    englishName: 'Tanzawa',
    bbox: [139.04, 35.39, 139.28, 35.55],
  },
  {
    id: '48dc0f08-7034-41b9-9904-1a647a73cbbd',
    name: '富士山',
    englishName: 'Mount Fuji',
    bbox: [138.66, 35.3, 138.82, 35.42],
  },
  {
    id: 'd4d5b355-6b58-4a29-8025-759b601bf845',
    name: '八ヶ岳',
    englishName: 'Yatsugatake',
    bbox: [138.26, 35.9, 138.45, 36.14],
  },
  {
    id: '226ee000-abb9-4ba4-911a-5b4e40672c45',
    name: '白馬岳・唐松岳',
    englishName: 'Shiroumadake and Karamatsudake',
    bbox: [137.68, 36.64, 137.86, 36.83],
  },
  {
    id: '94937830-b8d8-4fde-bf24-fe91b421a955',
    name: '剱岳・立山',
    englishName: 'Tsurugidake and Tateyama',
    bbox: [137.52, 36.52, 137.69, 36.67],
  },
  {
    id: '9326e155-3b49-484d-9e9e-260327d327e2',
    name: '槍ヶ岳・穂高岳・上高地',
    englishName: 'Yari-Hotaka and Kamikochi',
    bbox: [137.55, 36.2, 137.76, 36.39],
  },
  {
    id: '58b1ccf1-7465-4bee-b6d9-bacc175c2be6',
    name: '北岳・甲斐駒ヶ岳・仙丈ヶ岳',
    englishName: 'Kitadake, Kaikoma and Senjo',
    bbox: [138.14, 35.59, 138.34, 35.81],
  },
  {
    id: '1a14abd3-71ad-4928-a22f-55087d21302c',
    name: '木曽駒ヶ岳・空木岳',
    englishName: 'Kisokomagatake and Utsugidake',
    bbox: [137.74, 35.69, 137.9, 35.83],
  },
  {
    id: 'c1e8dfb7-b95a-4fee-a292-f3a8b814476a',
    name: '白山',
    englishName: 'Hakusan',
    bbox: [136.68, 36.07, 136.86, 36.21],
  },
  {
    id: 'a5431965-9ed8-415b-9ed3-6a985aaac2a9',
    name: '大山',
    englishName: 'Daisen',
    bbox: [133.48, 35.32, 133.62, 35.42],
  },
  {
    id: '514f62a1-74a3-48a2-aeb6-7798c4010437',
    name: '石鎚山',
    englishName: 'Ishizuchisan',
    bbox: [133.04, 33.71, 133.22, 33.83],
  },
  {
    id: '3c007b4d-00e6-47a1-b2d3-584a2583e3f7',
    name: 'くじゅう連山',
    englishName: 'Kuju Range',
    bbox: [131.18, 33.04, 131.32, 33.14],
  },
  {
    id: '8e4e32ec-c968-40da-905f-3925b20f00c5',
    name: '屋久島',
    englishName: 'Yakushima',
    bbox: [130.42, 30.25, 130.62, 30.4],
  },
];
