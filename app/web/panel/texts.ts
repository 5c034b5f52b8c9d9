import {deviceLanguage} from '../../src/locales/deviceLanguage';

const en = {
  title: 'Village Walk preview',
  intro:
    'This is the real app on the demo server. A browser counts no steps, so the panel stands in for the phone.',
  addPhone: 'Add a second phone',
  removePhone: 'Hide the second phone',
  phone: (phone: string) => `Phone ${phone}`,
  panel: (phone: string) => `Simulator for phone ${phone}`,
  note: 'Not part of the app. After changing steps, tap “Sync now” on Home.',
  day: 'Day',
  steps: 'Steps that day',
  fill: 'Fill the past month with steps',
  permission: 'Health permission',
  permissions: {
    granted: 'Granted',
    denied: 'Denied',
    unavailable: 'No health store',
  },
  airplaneMode: 'Airplane mode',
  textSize: 'Text size',
  restart: 'Restart the app',
  erase: 'Erase this phone',
  confirmErase: 'Erase this simulated phone and start again as a new user?',
};

const ja: typeof en = {
  title: 'まちウォーク プレビュー',
  intro:
    'デモサーバーにつながった本物のアプリです。ブラウザーでは歩数を数えられないため、パネルがスマートフォンの代わりをします。',
  addPhone: '2台目を追加',
  removePhone: '2台目を隠す',
  phone: phone => `スマートフォン${phone}`,
  panel: phone => `スマートフォン${phone}のシミュレーター`,
  note: 'アプリの一部ではありません。歩数を変えたら、ホームの「今すぐ同期」を押してください。',
  day: '日付',
  steps: 'その日の歩数',
  fill: '過去1か月の歩数を入れる',
  permission: '歩数の読み取り',
  permissions: {
    granted: '許可する',
    denied: '許可しない',
    unavailable: '非対応の端末',
  },
  airplaneMode: '機内モード',
  textSize: '文字の大きさ',
  restart: 'アプリを再起動',
  erase: 'この端末を初期化',
  confirmErase: 'この仮の端末を初期化して、はじめからやり直しますか？',
};

export const texts = {ja, en}[deviceLanguage()];
