import type { Translation } from '@/i18n/translation';

export const search: Translation<'search'> = {
  title: '지역 추가',
  placeholder: '도시 이름',
  clear: '입력 지우기',
  saved: '저장됨',
  credit: '지명 제공: GeoNames',
  tooShort: {
    title: '전 세계 도시를 찾아보세요',
    description: '현지 이름이나 영문 이름을 입력하세요.',
  },
  tooLong: { title: '이름이 너무 길어요', description: '{{limit}}자 이내로 입력해 주세요.' },
  noResults: {
    title: '도시를 찾지 못했어요',
    description: '영문 이름이나 근처의 더 큰 도시로 검색해 보세요.',
  },
  offline: {
    title: '인터넷 연결이 없어요',
    description: '검색하려면 인터넷이 필요해요. 연결을 확인해 주세요.',
  },
  server: {
    title: '지금은 검색할 수 없어요',
    description: '서버에 문제가 있어요. 잠시 후 다시 시도해 주세요.',
  },
  limitReached: {
    title: '이미 지역 {{limit}}곳을 저장했어요',
    description: '더 추가하려면 지역 탭에서 하나를 삭제하세요.',
  },
  location: {
    denied: { title: '위치 접근이 허용되지 않았어요', description: '대신 도시를 검색해 보세요.' },
    blocked: {
      title: '위치 권한이 꺼져 있어요',
      description: '설정에서 허용하거나 도시를 검색해 보세요.',
    },
    servicesOff: {
      title: '휴대폰의 위치 서비스가 꺼져 있어요',
      description: '위치 서비스를 켜거나 도시를 검색해 보세요.',
    },
    timeout: {
      title: '현재 위치를 찾지 못했어요',
      description: '창가에서 다시 시도하거나 도시를 검색해 보세요.',
    },
  },
};
