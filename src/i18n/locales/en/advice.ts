export const advice = {
  // A headline stands alone on the widget, so it is short and complete.
  headline: {
    take: {
      now: 'Take an umbrella',
      tonight: 'Take an umbrella tonight',
      tomorrow: 'Take an umbrella tomorrow',
    },
    maybe: {
      now: 'Pack a folding umbrella',
      tonight: 'Pack a folding umbrella tonight',
      tomorrow: 'Pack a folding umbrella tomorrow',
    },
    snow: {
      now: 'Dress for snow',
      tonight: 'Snow tonight',
      tomorrow: 'Dress for snow tomorrow',
    },
    maybeSnow: {
      now: 'It may snow',
      tonight: 'It may snow tonight',
      tomorrow: 'It may snow tomorrow',
    },
    none: 'No umbrella needed',
    noneForNow: 'No umbrella needed yet',
    probablyNone: 'Probably no umbrella needed',
    unknown: 'No umbrella advice right now',
  },
  // A headline of its own, and the {{falling}} that opens a reason.
  falling: {
    drizzle: 'Light drizzle now',
    rain: 'Raining now',
    heavyRain: 'Heavy rain now',
    freezingRain: 'Freezing rain now',
    snow: 'Snowing now',
    thunder: 'Thunderstorm now',
  },
  // The {{span}} of a sentence. The last five wrap the others.
  span: {
    range: '{{start}} to {{end}}',
    rangeOvernight: '{{start}} tonight to {{end}} tomorrow',
    until: 'from now until {{end}}',
    untilTomorrow: 'from now until {{end}} tomorrow',
    from: 'from {{start}}',
    fromNow: 'from now on',
    restOfDay: 'for the rest of the day',
    tonightAndTomorrow: 'tonight and tomorrow',
    pairFromNow: '{{first}}, then {{second}}',
    pair: '{{first}} and {{second}}',
    onAndOff: 'on and off {{span}}',
    tonight: '{{span}} tonight',
    tomorrow: '{{span}} tomorrow',
  },
  reason: {
    chance: '{{chance}} chance, {{span}}',
    maxChance: 'Up to {{chance}} chance, {{span}}',
    expected: {
      rain: 'Rain expected, {{span}}',
      snow: 'Snow expected, {{span}}',
    },
    // {{reason}} is one of the sentences above.
    light: '{{reason}}, mostly light',
    heavy: '{{reason}}, heavy at times',
    // Takes the place of {{falling}} below.
    heavierLater: '{{falling}} and heavier later',
    falling: {
      ends: '{{falling}}, dry from about {{end}}',
      endsTomorrow: '{{falling}}, dry from about {{end}} tomorrow',
      restOfDay: '{{falling}}, with no dry spell left today',
      tonightAndTomorrow: '{{falling}}, with no dry spell tonight or tomorrow',
      fromNow: '{{falling}}, and it may go on for a while',
      mayReturn: '{{falling}} until about {{end}}, then perhaps again {{span}}',
      returns: '{{falling}} until about {{end}}, then again {{span}}',
    },
    // Under a headline such as "Light drizzle now", when more is unlikely.
    passing: {
      ends: 'Should pass by about {{end}}',
      endsTomorrow: 'Should pass by about {{end}} tomorrow',
      continues: 'It may linger for a while',
    },
    later: {
      rain: {
        likely: 'Rain likely later, {{span}}',
        possible: 'Rain possible later, {{span}}',
      },
      snow: {
        likely: 'Snow likely later, {{span}}',
        possible: 'Snow possible later, {{span}}',
      },
    },
    dry: {
      today: 'Dry for the rest of the day',
      tomorrow: 'Dry tonight and tomorrow',
    },
    mostlyDry: {
      today: 'Mostly dry for the rest of the day',
      tomorrow: 'Mostly dry tonight and tomorrow',
    },
    unlikely: {
      today: 'Probably dry, {{chance}} chance at most',
      tomorrow: 'At most {{chance}} chance tonight and tomorrow',
    },
    incomplete: 'Looks mostly dry, but some hours have no forecast',
    noData: 'The forecast has no rain data for the coming hours. Refresh in a little while.',
    expired: 'This forecast has run out. Refresh to get a new one.',
  },
  caution: {
    thunder: 'Risk of lightning: go indoors if you hear thunder',
    freezingRain: 'Freezing rain can make paths icy',
    wind: 'Strong wind: a raincoat will do better',
    rainAndSnow: 'Expect both rain and snow',
  },
  outfit: {
    today: {
      heavyCoat: 'Wear a heavy coat',
      coat: 'Wear a coat',
      jacket: 'Wear a jacket',
      layers: 'Wear light layers',
      tshirt: 'T-shirt weather',
      lightHot: 'Dress light for the heat',
    },
    tomorrow: {
      heavyCoat: 'Wear a heavy coat tomorrow',
      coat: 'Wear a coat tomorrow',
      jacket: 'Wear a jacket tomorrow',
      layers: 'Wear light layers tomorrow',
      tshirt: 'T-shirt weather tomorrow',
      lightHot: 'Dress light for the heat tomorrow',
    },
    layerUp: '{{cue}}. Layer up: {{min}} to {{max}}',
    range: '{{cue}}: {{min}} to {{max}}',
    layerUpWarm: '{{cue}}. Layer up for the low of {{min}}',
  },
  spoiler: {
    rain: 'Rain from about {{time}}',
    rainImminent: 'Rain any moment now',
    rainPossible: 'Rain possible from about {{time}}',
    rainPossibleSoon: 'A few drops possible any moment',
    rainTrace: 'A few drops possible from about {{time}}',
    rainTurning: 'Turning to rain from about {{time}}',
    snow: 'Snow from about {{time}}',
    snowImminent: 'Snow any moment now',
    snowPossible: 'Snow possible from about {{time}}',
    snowPossibleSoon: 'A few flakes possible any moment',
    snowTrace: 'A few flakes possible from about {{time}}',
    snowTurning: 'Turning to snow from about {{time}}',
    thunder: 'Thunder from about {{time}}',
    thunderImminent: 'Thunder any moment now',
    thunderPossible: 'Thunder possible from about {{time}}',
    thunderPossibleSoon: 'Thunder possible any moment',
    clearing: 'Clearing from about {{time}}',
    clearSpells: 'Clear spells from about {{time}}',
    fogLifting: 'Fog clearing from about {{time}}',
    dryCloud: 'Cloudy but dry from about {{time}}',
    dryFog: 'Foggy but dry from about {{time}}',
    break: 'A break from about {{time}}',
    mayEase: 'May ease off from about {{time}}',
  },
  nowcast: {
    unknown: 'No 15-minute forecast right now',
    dry: 'Dry for the next 2 hours',
    rain: {
      possible: 'Rain is possible in the next 2 hours',
      trace: 'A few drops possible in the next 2 hours',
      starting: 'Rain starting at about {{time}}',
      continuing: 'Rain for the next 2 hours',
      continuingLight: 'Drizzle for the next 2 hours',
      onAndOff: 'Rain on and off for the next 2 hours',
      easing: 'Rain easing off at about {{time}}',
      mayContinue: 'The rain may go on for a while',
      stopping: 'The rain should ease off soon',
    },
    snow: {
      possible: 'Snow is possible in the next 2 hours',
      trace: 'A few flakes possible in the next 2 hours',
      starting: 'Snow starting at about {{time}}',
      continuing: 'Snow for the next 2 hours',
      continuingLight: 'Light snow for the next 2 hours',
      onAndOff: 'Snow on and off for the next 2 hours',
      easing: 'Snow easing off at about {{time}}',
      mayContinue: 'The snow may go on for a while',
      stopping: 'The snow should ease off soon',
    },
  },
  airQuality: {
    good: {
      label: 'Good',
      guidance: 'The air is fine for anything outdoors.',
    },
    moderate: {
      label: 'Moderate',
      guidance: 'Fine for most people. Take it easier if you are very sensitive.',
    },
    sensitive: {
      label: 'Unhealthy for some',
      guidance:
        'Children, older people and anyone with a heart or lung condition should take it easy outdoors.',
    },
    unhealthy: {
      label: 'Unhealthy',
      guidance: 'Cut down on hard exercise outdoors and keep the windows shut.',
    },
    veryUnhealthy: {
      label: 'Very unhealthy',
      guidance: 'Keep trips outside short and wear a close-fitting mask.',
    },
    hazardous: {
      label: 'Hazardous',
      guidance: 'Stay indoors with the windows shut if you can.',
    },
  },
  explanation: {
    // The {{when}} of the sentences below.
    at: 'at about {{time}}',
    atTomorrow: 'at about {{time}} tomorrow',
    peak: {
      take: 'The chance peaks at {{chance}} {{when}}. At {{take}} or more, it is best to plan for it.',
      maybe:
        'The chance peaks at {{chance}} {{when}}. It may well stay dry, but at {{maybe}} or more it pays to be ready.',
      none: 'The chance peaks at only {{chance}} {{when}}, below the {{maybe}} that calls for an umbrella.',
    },
    nowcast:
      'The 15-minute forecast expects {{amount}} {{when}}. That is enough to get you wet, whatever the hourly chance says.',
    noChance:
      'The forecast shows rain or snow {{when}} without saying how likely it is, so it counts as likely.',
    dry: 'No hour comes close to calling for an umbrella.',
    dryGap: 'Dry {{span}}',
    scope: {
      today: 'The advice covers every hour from now until {{end}}.',
      tomorrow: 'From {{end}}, the advice covers tonight and tomorrow until {{end}}.',
    },
    rules: {
      take: 'Take an umbrella when any hour reaches {{take}}, or when {{amount}} is expected in any 15 minutes of the next 2 hours.',
      maybe: 'Pack a folding umbrella when the highest chance is {{maybe}} to {{maybeMax}}.',
      snow: 'When most of it falls as snow, a snow note takes the place of the umbrella.',
      none: 'Leave it at home when every hour stays below {{maybe}}.',
    },
  },
};
