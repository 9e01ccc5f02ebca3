import type { Translation } from '@/i18n/translation';

export const plus: Translation<'plus'> = {
  name: 'Skysill Plus',
  summary: '실사 풍경, 데일리 믹스, 나만의 배경화면',
  status: {
    free: 'Plus 시작하기',
    preview: '무료 체험',
    plus: 'Plus 이용 중',
    previewEnded: '무료 체험이 끝났어요',
    subscriptionEnded: '구독이 끝났어요',
    unverified: 'Plus 구독을 확인하지 못했어요',
  },
  timeLeft: {
    days_other: '{{count}}일 남음',
    hours_other: '{{count}}시간 남음',
    minutes_other: '{{count}}분 남음',
  },
  previewStatus: '무료 체험: {{timeLeft}}',
  manage: '구독 관리',
  restore: '구매 복원',
  restored: 'Plus를 복원했어요.',
  headline: '날씨에 풍경을 더하다',
  benefits: {
    realistic: { title: '실사 풍경', body: '햇빛과 날씨에 따라 바뀌는 여섯 가지 풍경' },
    dailyMix: { title: '데일리 믹스', body: '열두 가지 풍경 중 매일 다른 하나' },
    live: { title: '라이브 배경화면', body: '창밖 하늘을 그대로 담은 홈 화면' },
    still: { title: '배경화면 이미지', body: '어떤 풍경이든 배경화면 이미지로 저장' },
  },
  subscribe: '월간 구독하기',
  subscribeFor: '월 {{price}}에 구독하기',
  startPreview: '3일 무료 체험 시작',
  previewTerms: '체험은 자동으로 끝나며 요금이 청구되지 않아요.',
  renewalTerms: '앱 스토어에서 해지할 때까지 매월 자동 갱신돼요.',
  success: {
    plus: {
      title: 'Plus에 오신 것을 환영해요',
      body: '이제 모든 풍경을 즐겨 보세요. 응원해 주셔서 고마워요.',
    },
    preview: {
      title: '무료 체험이 시작됐어요',
      body: '체험 기간 동안 모든 풍경을 즐겨 보세요. 자동 갱신이 없어 해지할 필요도 없어요.',
    },
    continue: '계속',
  },
  notices: {
    unreachable: {
      title: '스토어에 연결할 수 없어요',
      body: '가격을 보려면 인터넷 연결을 확인해 주세요.',
    },
    pending: {
      title: '결제를 기다리고 있어요',
      body: '스토어에서 확인되면 바로 Plus를 쓸 수 있어요.',
    },
    previewUsed: { title: '이미 체험을 이용했어요', body: '무료 체험은 한 번만 이용할 수 있어요.' },
    nothingToRestore: {
      title: '복원할 구매 내역이 없어요',
      body: '이 스토어 계정에는 이용 중인 Plus 구독이 없어요.',
    },
    purchaseFailed: {
      title: '결제가 완료되지 않았어요',
      body: '다시 시도해 주세요. 요금이 청구됐다면 ‘구매 복원’을 누르세요.',
    },
    restoreFailed: {
      title: '복원하지 못했어요',
      body: '스토어가 응답하지 않아요. 연결을 확인하고 다시 시도해 주세요.',
    },
  },
  prompt: {
    story: '동화 풍경으로 돌아왔어요.',
    staticWallpaper: 'Plus가 없으면 배경화면이 움직이지 않아요.',
    unverified: '스토어에서 확인할 수 있게 인터넷에 연결해 주세요.',
    action: 'Plus 보기',
  },
  terms: {
    title: '이용약관',
    link: '이용약관',
    use: {
      title: 'Skysill 이용',
      body: 'Skysill은 일상 참고용이며 기상특보 서비스가 아니에요. 예보는 틀릴 수 있어요. 풍경은 본인 기기에서 개인 용도로만 사용할 수 있어요.',
    },
    subscription: {
      title: '구독',
      body: 'Plus는 구매 전에 표시된 월 요금이 앱 스토어 계정으로 청구돼요. 이용 기간이 끝나기 최소 24시간 전에 해지하지 않으면 매월 갱신돼요. 앱 스토어의 구독 설정에서 언제든 해지할 수 있고, 결제한 기간이 끝날 때까지 Plus를 이용할 수 있어요.',
    },
    preview: {
      title: '무료 체험',
      body: '무료 체험은 한 번만 시작할 수 있고, 72시간 동안 Plus의 모든 기능을 이용할 수 있어요. 갱신되거나 구독으로 전환되지 않아요.',
    },
    ending: {
      title: 'Plus가 끝나면',
      body: '풍경은 동화 스타일로 돌아가고 라이브 배경화면은 정지 이미지가 돼요. 예보, 안내, 알림, 위젯은 계속 무료예요. 스토어에 연결할 수 없을 때도 구독은 3일간 유지돼요.',
    },
    refunds: {
      title: '환불',
      body: '결제와 환불은 앱 스토어가 자체 약관에 따라 처리하며, 그 약관도 함께 적용돼요. 앱이나 데이터를 삭제해도 구독은 해지되지 않아요.',
    },
  },
};
