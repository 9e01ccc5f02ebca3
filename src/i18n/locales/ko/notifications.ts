import type { Translation } from '@/i18n/translation';

export const notifications: Translation<'notifications'> = {
  morning: {
    body: '{{outfit}}. {{chances}}',
    rain: {
      today: '비 올 확률은 오전 {{am}}, 오후 {{pm}}예요.',
      tomorrow: '내일 비 올 확률은 오전 {{am}}, 오후 {{pm}}예요.',
    },
    snow: {
      today: '눈 올 확률은 오전 {{am}}, 오후 {{pm}}예요.',
      tomorrow: '내일 눈 올 확률은 오전 {{am}}, 오후 {{pm}}예요.',
    },
  },
  alerts: {
    heat: { title: '오늘 더워요: 최고 {{value}}', body: '물을 챙기고 오후에는 그늘로 다니세요.' },
    uv: {
      title: '오늘 햇볕이 강해요: 자외선지수 {{value}}',
      body: '특히 한낮에는 자외선 차단제를 바르고 모자를 쓰세요.',
    },
    wind: {
      title: '오늘 바람이 강해요: 최대 {{value}}',
      body: '바깥 물건을 고정하고 자전거는 조심해서 타세요.',
    },
    colder: {
      title: '내일은 오늘보다 {{value}} 낮아요',
      body: '오늘 밤 겉옷을 하나 더 꺼내 두세요.',
    },
    warmer: { title: '내일은 오늘보다 {{value}} 높아요', body: '오늘보다 한 겹 가볍게 입으세요.' },
  },
  offer: {
    title: '나서기 전에 알려 드릴게요',
    body: '매일 {{time}}에 우산과 옷차림 안내를 받아 보세요.',
    accept: '알림 켜기',
    decline: '괜찮아요',
    accepted: '{{time}}에 알려 드릴게요. 시간은 설정에서 바꿀 수 있어요.',
  },
  denied: {
    title: '알림이 차단되어 있어요',
    description: '휴대폰 설정에서 Skysill 알림을 허용해 주세요.',
  },
  settings: {
    title: '알림',
    morning: { label: '아침 알림', description: '첫 번째 지역의 우산 예보' },
    time: '시간',
    saveTime: '저장',
    preview: '미리보기',
    noPreview: '예보를 불러오면 미리보기가 표시돼요.',
    alertsTitle: '날씨 알림',
    alertsFooter:
      '저장한 모든 지역에 대해 종류별로 하루 한 번까지 보내요. {{start}}부터 {{end}}까지는 보내지 않아요.',
    heat: { label: '더위', description: '최고기온 {{value}} 이상' },
    uv: { label: '강한 자외선', description: '자외선지수 {{value}} 이상' },
    wind: { label: '강풍', description: '풍속 {{value}} 이상' },
    swing: { label: '기온 급변', description: '내일 기온이 {{value}} 이상 오르거나 내릴 때' },
  },
};
