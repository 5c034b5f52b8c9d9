export const en = {
  welcome: {
    tagline: 'Welcome! Let’s walk together.',
    official: 'Welcome to the official walking app of {{town}}.',
    steps: 'See your steps, distance and calories every day',
    together: 'Walk with your neighbours, club or workmates',
    tour: 'Travel all 47 prefectures with your steps',
    start: 'Get started',
  },
  signedOut: {
    revoked:
      'This phone was signed out, because the account was moved to another phone or removed. To bring it back here, issue a transfer code on the phone that has it now.',
    unknown:
      'The server does not know this phone’s account. Your records are still on this phone. Try again later, or ask the municipal office before you sign up anew.',
    deleted: 'Your account and records have been deleted.',
  },
  locked: {
    title: 'Your records can’t be opened just now',
    message:
      'Nothing has been erased. Unlock the phone and try again. If this goes on, restart the phone.',
  },
  resuming: {
    title: 'Welcome back',
    message: 'Bringing back your account and records…',
  },
  next: 'Next',
  finish: 'Start walking',
  progress: 'Page {{reached}} of {{total}}',
  nickname: {
    title: 'What shall we call you?',
    why: 'Other walkers see this name in the rankings.',
  },
  about: {
    title: 'A little about you',
    why: 'Your age sets your first daily goal. Other walkers see neither answer.',
  },
  body: {
    title: 'Your height and weight',
    why: 'They turn your steps into distance and calories.',
  },
  area: {
    title: 'Where do you live?',
    why: 'Your steps count for your area in its ranking.',
  },
  group: {
    title: 'Walking with a group?',
    why: 'If your company or club gave you a code, enter it here.',
  },
  sharing: {
    title: 'Before you start',
    why: 'Nothing that you entered has been sent yet.',
  },
  health: {
    title: 'Let the app read your steps',
    why: '“Start walking” creates your account.',
    prompt:
      'Your phone will ask about its health data. Turn on Steps, then tap Allow.',
    onlySteps: 'Only your step count is read, never your location.',
    later: 'You can also allow it later. Until then, steps show as 0.',
  },
  fields: {
    nickname: 'Nickname',
    nicknameHint: '{{min}}–{{max}} characters. Best not your real name.',
    sex: 'Sex',
    sexes: {male: 'Male', female: 'Female', other: 'Other'},
    birthYear: 'Birth year',
    year: '{{year}}',
    height: 'Height (cm)',
    weight: 'Weight (kg, optional)',
    weightHint: 'Neither other walkers nor staff see your weight.',
    area: 'Residence area',
    outside: 'Outside the municipality',
    groupCode: 'Group code (optional)',
    groupCodeHint: 'No code? Just tap Next. You can join later in Settings.',
  },
  restore: {
    open: 'Restore from transfer code',
    title: 'Restore your records',
    intro:
      'On your old phone, open Settings, then Data transfer, and issue a code. Enter it here with the PIN that you chose.',
    submit: 'Restore',
    after:
      'The old phone is then signed out. For today, the higher of the two phones’ counts is kept. When this phone asks about health data, please allow Steps.',
  },
};

export const ja: typeof en = {
  welcome: {
    tagline: 'ようこそ。いっしょに歩きましょう。',
    official: '{{town}}の\n公式ウォーキングアプリへようこそ',
    steps: '歩数・距離・カロリーがひと目で',
    together: 'ご近所や職場の仲間と一緒に',
    tour: '歩いて巡る、47都道府県の旅',
    start: 'はじめる',
  },
  signedOut: {
    revoked:
      'アカウントが別の端末に引き継がれたか、削除されたため、この端末では使えなくなりました。この端末に戻すには、いまお使いの端末で引き継ぎコードを発行してください。',
    unknown:
      'この端末のアカウントがサーバーに見つかりません。記録はこの端末に残っています。登録し直す前に、時間をおいて試すか、自治体の窓口にお問い合わせください。',
    deleted: 'アカウントと記録を削除しました。',
  },
  locked: {
    title: 'いまは記録を開けません',
    message:
      '記録は消えていません。端末のロックを解除して、もう一度お試しください。直らないときは、端末を再起動してください。',
  },
  resuming: {
    title: 'おかえりなさい',
    message: 'アカウントと記録を読み込んでいます…',
  },
  next: '次へ',
  finish: '登録する',
  progress: '{{total}}ページ中{{reached}}ページ目',
  nickname: {
    title: '何とお呼びしましょう？',
    why: 'ランキングに表示される名前です。',
  },
  about: {
    title: 'あなたについて',
    why: '年齢に合わせて、1日の目標を決めます。\nほかの参加者には表示されません。',
  },
  body: {
    title: '身長と体重',
    why: '歩いた距離と消費カロリーの計算に使います。',
  },
  area: {
    title: 'お住まいはどちらですか？',
    why: 'あなたの歩数が、地区のランキングに加わります。',
  },
  group: {
    title: 'グループで歩きますか？',
    why: '会社やサークルのコードをお持ちの方は、\nここに入力してください。',
  },
  sharing: {
    title: '登録の前にご確認ください',
    why: '入力内容はまだ送信されていません。',
  },
  health: {
    title: '歩数の読み取りについて',
    why: '「登録する」を押すと、アカウントができます。',
    prompt:
      '続いて、健康データの確認画面が出ます。「歩数」をオンにして「許可」を押してください。',
    onlySteps: '読み取るのは歩数だけです。位置情報は使いません。',
    later: 'あとから許可することもできます。それまでは0歩と表示されます。',
  },
  fields: {
    nickname: 'ニックネーム',
    nicknameHint: '{{min}}〜{{max}}文字。本名は避けましょう。',
    sex: '性別',
    sexes: {male: '男性', female: '女性', other: 'その他'},
    birthYear: '生まれた年',
    year: '{{year}}年（{{era}}年）',
    height: '身長（cm）',
    weight: '体重（kg・任意）',
    weightHint: 'ほかの参加者や職員には表示されません。',
    area: 'お住まいの地区',
    outside: '市区町村外',
    groupCode: 'グループコード（任意）',
    groupCodeHint:
      'コードがなければ、そのまま「次へ」を押してください。あとから設定で参加できます。',
  },
  restore: {
    open: '引き継ぎコードで復元',
    title: '記録の復元',
    intro:
      '前の端末で「設定」の「データの引き継ぎ」を開き、コードを発行してください。そのコードと、ご自分で決めた暗証番号を入力します。',
    submit: '復元する',
    after:
      '復元すると、前の端末では使えなくなります。今日の歩数は、2台のうち多いほうになります。健康データの確認画面が出たら、「歩数」を許可してください。',
  },
};
