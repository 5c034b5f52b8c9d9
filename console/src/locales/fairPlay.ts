import {REVIEW_STEPS} from '@village-walk/core';

const reviewSteps = REVIEW_STEPS.toLocaleString('en');

export const en = {
  review: {
    title: 'Days to review',
    lead: `Days of ${reviewSteps} steps or more, newest first. A long hike can be real, so look at the walker’s other days before you correct one.`,
    search: 'Search by nickname',
    empty: `Nobody has sent ${reviewSteps} steps or more in a day. There is nothing to review.`,
  },
  days: {
    title: 'Steps by day',
    date: 'Date',
    walker: 'Walker',
    uploaded: 'Sent by phone',
    correction: 'Corrected to',
    empty: 'This walker’s phone has sent no steps yet.',
    unfinished: 'Correctable tomorrow',
    correct: 'Correct',
    correctExplanation:
      'Your figure replaces the phone’s in the app, and in the rankings from their next refresh. The phone’s figure is kept, and you can lift the correction later.',
    rightSteps: 'Steps to count',
    reasonIsShown: 'The walker reads this in the app.',
    lift: 'Lift correction',
    liftExplanation: (steps: string) =>
      `The phone’s ${steps} steps will count again.`,
  },
  walkers: {
    title: 'Walkers',
    lead: 'Nicknames can repeat. To be sure who is asking, get the support number from the Settings page of their app.',
    search: 'Nickname or support number',
    empty: 'Nobody has signed up yet. Walkers appear here once they have.',
    all: 'All walkers',
    nickname: 'Nickname',
    supportNumber: 'Support number',
    area: 'Area',
    outside: 'Outside the municipality',
    group: 'Group',
    none: 'None',
    signedUp: 'Signed up',
    lastWalked: 'Last day with steps',
    inRankings: 'In rankings',
    shown: 'Named',
    hidden: 'Anonymous',
    excluded: 'Taken out',
    resetNickname: 'Reset nickname',
    resetExplanation:
      'The nickname is replaced at once with a neutral one, and the app asks the walker to choose another.',
    exclude: 'Take out of rankings',
    excludeExplanation:
      'From the next refresh, this walker counts in no ranking, group and area averages included. The app tells them. Their records stay, and you can put them back.',
    include: 'Put back in rankings',
    includeExplanation:
      'From the next refresh, this walker counts in the rankings again.',
    delete: 'Delete account',
    deleteExplanation:
      'The account and all its records are erased, and the phone is signed out. This cannot be undone.',
    deleted: 'The account is deleted.',
  },
};

export const ja: typeof en = {
  review: {
    title: '要確認の歩数',
    lead: `1日${reviewSteps}歩以上の記録を新しい順に表示します。実際に長く歩いた場合もあるので、ほかの日の歩数も見てから修正してください。`,
    search: 'ニックネームで検索',
    empty: `1日${reviewSteps}歩以上の記録はありません。確認は不要です。`,
  },
  days: {
    title: '日ごとの歩数',
    date: '日付',
    walker: '参加者',
    uploaded: '送信された歩数',
    correction: '修正後',
    empty: 'この参加者の歩数はまだ届いていません。',
    unfinished: '翌日から修正できます',
    correct: '修正',
    correctExplanation:
      '入力した歩数がアプリに表示され、次の集計からランキングにも反映されます。元の歩数は残るので、あとで修正を取り消せます。',
    rightSteps: '修正後の歩数',
    reasonIsShown: 'この理由は本人のアプリに表示されます。',
    lift: '修正を取り消す',
    liftExplanation: steps => `送信された${steps}歩に戻ります。`,
  },
  walkers: {
    title: '参加者',
    lead: '同じニックネームの人がいる場合があります。問い合わせの際は、アプリの「設定」にあるお問い合わせ番号をお尋ねください。',
    search: 'ニックネームまたはお問い合わせ番号',
    empty: 'まだ参加者がいません。アプリで登録した人がここに表示されます。',
    all: '参加者の一覧',
    nickname: 'ニックネーム',
    supportNumber: 'お問い合わせ番号',
    area: '地区',
    outside: '市区町村外',
    group: 'グループ',
    none: 'なし',
    signedUp: '登録日時',
    lastWalked: '最後に歩いた日',
    inRankings: 'ランキング',
    shown: '名前を公開',
    hidden: '匿名',
    excluded: '除外中',
    resetNickname: 'ニックネームを初期化',
    resetExplanation:
      'ニックネームはすぐに仮の名前に変わります。本人には、アプリで付け直すよう案内されます。',
    exclude: 'ランキングから除外',
    excludeExplanation:
      '次の集計から、グループや地区の平均を含むすべてのランキングの対象外になり、本人のアプリにも表示されます。記録は残り、あとで戻せます。',
    include: 'ランキングに戻す',
    includeExplanation: '次の集計から、ふたたびランキングの対象になります。',
    delete: 'アカウントを削除',
    deleteExplanation:
      'アカウントとすべての記録が消去され、本人のアプリは最初の画面に戻ります。元には戻せません。',
    deleted: 'アカウントを削除しました。',
  },
};
