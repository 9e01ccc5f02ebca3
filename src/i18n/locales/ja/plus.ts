import type { Translation } from '@/i18n/translation';

export const plus: Translation<'plus'> = {
  name: 'Skysill Plus',
  summary: 'リアルな風景、日替わり、あなただけの壁紙',
  status: {
    free: 'Plusを始める',
    preview: '無料体験',
    plus: 'Plusをご利用中',
    previewEnded: '無料体験が終了しました',
    subscriptionEnded: 'サブスクリプションが終了しました',
    unverified: 'Plusを確認できませんでした',
  },
  timeLeft: {
    days_other: '残り{{count}}日',
    hours_other: '残り{{count}}時間',
    minutes_other: '残り{{count}}分',
  },
  previewStatus: '無料体験：{{timeLeft}}',
  manage: 'サブスクリプションを管理',
  restore: '購入を復元',
  restored: 'Plusを復元しました。',
  headline: 'いつもの天気に、絶景を',
  benefits: {
    realistic: { title: 'リアルな風景', body: '日差しと天気を映す6つの風景。' },
    dailyMix: { title: '日替わり', body: '全12の風景から、毎日ちがう景色を。' },
    live: { title: 'ライブ壁紙', body: 'ホーム画面が外の空と連動します。' },
    still: { title: '壁紙用の画像', body: '好きな風景を壁紙用に保存できます。' },
  },
  subscribe: '月額プランに登録',
  subscribeFor: '月額{{price}}で登録',
  startPreview: '3日間の無料体験を始める',
  previewTerms: '無料体験は自動で終了し、料金はかかりません。',
  renewalTerms: 'アプリストアで解約するまで毎月自動更新されます。',
  success: {
    plus: {
      title: 'Plusへようこそ',
      body: 'すべての風景をお楽しみください。ご支援ありがとうございます。',
    },
    preview: {
      title: '無料体験が始まりました',
      body: '終了まですべての風景を楽しめます。自動更新はなく、解約も不要です。',
    },
    continue: '続ける',
  },
  notices: {
    unreachable: {
      title: 'ストアに接続できません',
      body: '価格を表示するには、接続を確認してください。',
    },
    pending: {
      title: 'お支払いの確認待ちです',
      body: 'ストアで確認され次第、Plusを利用できます。',
    },
    previewUsed: { title: '無料体験は利用済みです', body: '無料体験を利用できるのは1回だけです。' },
    nothingToRestore: {
      title: '復元できる購入がありません',
      body: 'このストアアカウントに有効なPlusの登録はありません。',
    },
    purchaseFailed: {
      title: '購入を完了できませんでした',
      body: 'もう一度お試しください。請求された場合は「購入を復元」を選んでください。',
    },
    restoreFailed: {
      title: '復元できませんでした',
      body: 'ストアが応答しません。接続を確認して、もう一度お試しください。',
    },
  },
  prompt: {
    story: '絵本の風景に戻りました。',
    staticWallpaper: 'Plusがない間、壁紙は静止画になります。',
    unverified: 'ストアで確認するため、インターネットに接続してください。',
    action: 'Plusを見る',
  },
  terms: {
    title: '利用規約',
    link: '利用規約',
    use: {
      title: 'Skysillのご利用について',
      body: 'Skysillは日々の予定の参考用で、警報などの防災情報サービスではありません。予報は外れることがあります。風景は、ご自身の端末での個人利用に限ります。',
    },
    subscription: {
      title: 'サブスクリプション',
      body: 'Plusは、購入前に表示される月額料金がアプリストアのアカウントに請求されます。期間終了の24時間前までに解約しない限り、毎月更新されます。アプリストアのサブスクリプション設定からいつでも解約でき、お支払い済みの期間が終わるまでPlusを利用できます。',
    },
    preview: {
      title: '無料体験',
      body: '無料体験は1回限りで、Plusのすべての機能を72時間利用できます。更新されたり、サブスクリプションに移行したりすることはありません。',
    },
    ending: {
      title: 'Plusが終了すると',
      body: '風景は「絵本」に戻り、ライブ壁紙は静止画になります。予報、アドバイス、通知、ウィジェットは引き続き無料です。ストアに接続できない場合も、サブスクリプションは3日間利用できます。',
    },
    refunds: {
      title: '返金',
      body: 'お支払いと返金はアプリストアがその規約に基づいて処理し、同規約も適用されます。アプリやデータを削除しても、サブスクリプションは解約されません。',
    },
  },
};
