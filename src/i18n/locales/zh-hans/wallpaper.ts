import type { Translation } from '@/i18n/translation';

export const wallpaper: Translation<'wallpaper'> = {
  previewLabel: '壁纸预览。{{text}}',
  previewHint: '全屏打开',
  fullScreen: '全屏',
  timeLabel: '未来24小时内的时间',
  style: '风格',
  styles: { story: '绘本', realistic: '写实', dailyMix: '每日一景' },
  lockedLabel: '{{label}}，需要 Plus',
  scene: '风景',
  dailyMixNote: '每天零点更换',
  dayLabel: '{{date}}：{{scene}}',
  textPosition: '文字位置',
  positions: { top: '顶部', center: '居中', bottom: '底部' },
  place: '壁纸城市',
  placeLabel: '壁纸城市：{{place}}',
  noForecast: '预览只显示昼夜变化，不含天气。',
  set: '设为动态壁纸',
  setFailed: '壁纸设置失败，这部手机可能不支持动态壁纸。',
  active: { title: '正在使用 Skysill 壁纸', body: '在这里的更改会立即生效。' },
  save: '保存为图片',
  saveFailed: '图片保存失败，请重试。',
  stillNote:
    'iPhone 应用无法设置动态壁纸。请将此画面保存为不带文字的图片，再到“设置”的“墙纸”中选用。',
};
