import {PASSWORD_LENGTH} from '@village-walk/core';

export const en = {
  common: {
    consoleName: 'Village Walk staff console',
    save: 'Save',
    saved: 'Saved.',
    cancel: 'Cancel',
    edit: 'Edit',
    rename: 'Rename',
    remove: 'Remove',
    removed: 'Removed.',
    removeTitle: (name: string) => `Remove “${name}”?`,
    actions: 'Actions',
    loading: 'Loading',
    retry: 'Try again',
    noMatch:
      'Nothing matches. Check the spelling, or search for a shorter part.',
    unreachable:
      'The server could not be reached. Check the connection and try again.',
  },
  account: {
    signIn: 'Sign in',
    username: 'Username',
    password: 'Password',
    forgotten:
      'For an account or a forgotten password, ask whoever runs the server.',
    changePassword: 'Change password',
    changeLead: 'Other computers signed in to your account are signed out.',
    currentPassword: 'Current password',
    newPassword: 'New password',
    newPasswordHelp: `At least ${PASSWORD_LENGTH.min} characters.`,
    changed: 'Your password is changed.',
  },
};

export const ja: typeof en = {
  common: {
    consoleName: 'まちウォーク 管理画面',
    save: '保存',
    saved: '保存しました。',
    cancel: 'キャンセル',
    edit: '編集',
    rename: '名前を変更',
    remove: '削除',
    removed: '削除しました。',
    removeTitle: name => `「${name}」を削除しますか？`,
    actions: '操作',
    loading: '読み込み中',
    retry: 'もう一度試す',
    noMatch: '見つかりません。入力を確かめるか、一部だけで検索してください。',
    unreachable:
      'サーバーにつながりません。通信状況を確かめて、もう一度お試しください。',
  },
  account: {
    signIn: 'ログイン',
    username: 'ユーザー名',
    password: 'パスワード',
    forgotten:
      'アカウントの発行やパスワードの再設定は、サーバーの管理者にご依頼ください。',
    changePassword: 'パスワードを変更',
    changeLead: '変更すると、ほかのパソコンではログアウトされます。',
    currentPassword: '現在のパスワード',
    newPassword: '新しいパスワード',
    newPasswordHelp: `${PASSWORD_LENGTH.min}文字以上にしてください。`,
    changed: 'パスワードを変更しました。',
  },
};
