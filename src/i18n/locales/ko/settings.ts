import type { Translation } from '@/i18n/translation';

export const settings: Translation<'settings'> = {
  displayTitle: '화면 표시',
  temperature: '기온',
  wind: '풍속',
  language: '언어',
  theme: '테마',
  units: {
    celsius: '섭씨(°C)',
    fahrenheit: '화씨(°F)',
    kmh: 'km/h',
    mph: 'mph',
    ms: 'm/s',
  },
  themes: { system: '시스템 설정', light: '라이트', dark: '다크' },
  dataFooter: 'Skysill에는 계정이 없어요. 지역과 설정은 이 휴대폰에만 저장돼요.',
  deleteData: {
    label: '모든 데이터 삭제',
    title: '모든 데이터를 삭제할까요?',
    description:
      '지역, 예보, 설정, 알림이 삭제되고 위젯과 배경화면이 초기화돼요. 되돌릴 수 없어요. Plus 구독은 해지되지 않아요.',
  },
  about: {
    title: 'Skysill 정보',
    version: '버전 {{version}}',
    officialWarnings: '위험한 날씨에는 기상 당국과 지자체의 안내를 따르세요.',
    creditsTitle: '데이터 출처',
    credits: {
      weather: '날씨 데이터',
      airQuality: '대기질(Open-Meteo 경유)',
      places: '지명',
      licence: '데이터 라이선스',
    },
    modified: 'Skysill은 이 데이터를 반올림하고 요약해 안내해요.',
  },
  privacy: {
    title: '개인정보 보호',
    device: {
      title: '데이터는 이 휴대폰에만 있어요',
      body: 'Skysill에는 계정, 광고, 이용 분석이 없어요. 지역, 예보, 설정은 이 휴대폰에만 저장돼요.',
    },
    requests: {
      title: '전송되는 정보',
      body: '예보를 받을 때는 약 1km 단위로 반올림한 위치를, 검색할 때는 검색어와 언어를 Skysill 서버로 보내요. 서버는 이를 IP 주소 없이 Open-Meteo에 전달하고, 응답을 사용자와 연결하지 않은 채 최대 7일간 보관해요. IP 주소는 위치나 검색어 없이 기록하며 악용을 막는 데 사용해요. Open-Meteo는 요청 기록을 90일간 보관해요.',
    },
    location: {
      title: '위치',
      body: '허용하면 앱이 열려 있는 동안에만 대략적인 위치를 확인하고, 백그라운드에서는 확인하지 않아요. 지역 이름은 휴대폰의 위치 서비스에서 가져와요.',
    },
    purchases: {
      title: '구매',
      body: '결제는 앱 스토어에서 처리해요. Skysill은 Plus 이용 여부와 무료 체험 시작 시점만 알 수 있어요.',
    },
    deletion: {
      title: '데이터 삭제',
      body: '설정에서 ‘모든 데이터 삭제’를 누르면 무료 체험 시작일을 제외한 모든 정보가 삭제돼요.',
    },
  },
};
