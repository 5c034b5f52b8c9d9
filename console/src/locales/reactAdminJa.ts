/** The react-admin messages that this console can show. */
export const reactAdminJa = {
  ra: {
    action: {
      back: '戻る',
      clear_input_value: '入力を消す',
      close: '閉じる',
      close_menu: 'メニューを閉じる',
      open: '開く',
      open_menu: 'メニューを開く',
      refresh: '再読み込み',
    },
    auth: {
      auth_check_error: 'ログインしてください。',
      logout: 'ログアウト',
      user_menu: 'アカウント',
    },
    input: {
      password: {
        toggle_hidden: 'パスワードを表示する',
        toggle_visible: 'パスワードを隠す',
      },
    },
    message: {
      details: '詳細',
      error: '画面を表示できませんでした。再読み込みしてください。',
      loading: 'しばらくお待ちください',
      not_found: 'アドレスが違うか、ページが削除されています。',
      unsaved_changes: '保存していない入力があります。破棄してよろしいですか？',
    },
    navigation: {
      current_page: '%{page}ページ目',
      first: '最初のページへ',
      last: '最後のページへ',
      next: '次のページへ',
      page: '%{page}ページ目へ',
      page_range_info: '%{total}件中 %{offsetBegin}〜%{offsetEnd}件',
      page_rows_per_page: '表示件数',
      previous: '前のページへ',
      skip_nav: '本文へ移動',
    },
    notification: {
      http_error: 'サーバーと通信できませんでした。',
      logged_out: 'ログインの期限が切れました。もう一度ログインしてください。',
    },
    page: {
      error: '問題が起きました',
      loading: '読み込み中',
      not_found: 'ページが見つかりません',
    },
  },
};
