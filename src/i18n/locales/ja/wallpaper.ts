import type { Translation } from '@/i18n/translation';

export const wallpaper: Translation<'wallpaper'> = {
  previewLabel: '壁紙のプレビュー。{{text}}',
  previewHint: '全画面で開きます',
  fullScreen: '全画面',
  timeLabel: 'この先24時間の時刻',
  style: 'スタイル',
  styles: { story: '絵本', realistic: 'リアル', dailyMix: '日替わり' },
  lockedLabel: '{{label}}、Plusが必要',
  scene: '風景',
  dailyMixNote: '毎日0時に変わります',
  dayLabel: '{{date}}：{{scene}}',
  textPosition: '文字の位置',
  positions: { top: '上', center: '中央', bottom: '下' },
  place: '壁紙の地点',
  placeLabel: '壁紙の地点：{{place}}',
  noForecast: 'プレビューは天気を除き、時間帯だけを反映しています。',
  set: 'ライブ壁紙に設定',
  setFailed: '壁紙を設定できませんでした。この端末はライブ壁紙に対応していない可能性があります。',
  active: { title: 'Skysillを壁紙に設定中', body: 'ここでの変更はすぐに反映されます。' },
  save: '画像として保存',
  saveFailed: '画像を保存できませんでした。もう一度お試しください。',
  stillNote:
    'iPhoneのアプリは動く壁紙を設定できません。この風景を文字なしの画像として保存し、「設定」の「壁紙」で選んでください。',
};
