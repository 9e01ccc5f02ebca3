import type { Translation } from '@/i18n/translation';

export const advice: Translation<'advice'> = {
  headline: {
    take: {
      now: 'Nimm einen Schirm mit',
      tonight: 'Nimm heute Nacht einen Schirm mit',
      tomorrow: 'Nimm morgen einen Schirm mit',
    },
    maybe: {
      now: 'Pack einen Taschenschirm ein',
      tonight: 'Taschenschirm für heute Nacht',
      tomorrow: 'Pack morgen einen Taschenschirm ein',
    },
    snow: {
      now: 'Mach dich auf Schnee gefasst',
      tonight: 'Heute Nacht schneit es',
      tomorrow: 'Morgen schneit es',
    },
    maybeSnow: {
      now: 'Es könnte schneien',
      tonight: 'Heute Nacht könnte es schneien',
      tomorrow: 'Morgen könnte es schneien',
    },
    none: 'Kein Schirm nötig',
    noneForNow: 'Noch kein Schirm nötig',
    probablyNone: 'Wohl kein Schirm nötig',
    unknown: 'Gerade keine Schirm-Empfehlung',
  },
  falling: {
    drizzle: 'Gerade nieselt es',
    rain: 'Gerade regnet es',
    heavyRain: 'Gerade regnet es stark',
    freezingRain: 'Gerade fällt Eisregen',
    snow: 'Gerade schneit es',
    thunder: 'Gerade gewittert es',
  },
  span: {
    range: '{{start}} bis {{end}}',
    rangeOvernight: 'heute {{start}} bis morgen {{end}}',
    until: 'ab jetzt bis {{end}}',
    untilTomorrow: 'ab jetzt bis morgen {{end}}',
    from: 'ab {{start}}',
    fromNow: 'ab jetzt',
    pair: '{{first}} und {{second}}',
    onAndOff: '{{span}} mit Pausen',
    tonight: 'heute Nacht {{span}}',
    tomorrow: 'morgen {{span}}',
  },
  reason: {
    chance: '{{chance}} Wahrscheinlichkeit, {{span}}',
    maxChance: 'Bis zu {{chance}}, {{span}}',
    expected: {
      rain: 'Regen erwartet, {{span}}',
      snow: 'Schnee erwartet, {{span}}',
    },
    light: '{{reason}}, meist leicht',
    heavy: '{{reason}}, zeitweise stark',
    falling: {
      ends: '{{falling}}, ab etwa {{end}} trocken',
      endsTomorrow: '{{falling}}, morgen ab etwa {{end}} trocken',
      continues: '{{falling}}, kein Ende in Sicht',
      returns: '{{falling}}, bis etwa {{end}}, dann wieder {{span}}',
    },
    passing: {
      ends: 'Sollte bis etwa {{end}} vorbei sein',
      endsTomorrow: 'Sollte morgen gegen {{end}} vorbei sein',
      continues: 'Das kann noch eine Weile anhalten',
    },
    later: {
      rain: {
        likely: 'Regen erst später wahrscheinlich, {{span}}',
        possible: 'Regen erst später möglich, {{span}}',
      },
      snow: {
        likely: 'Schnee erst später wahrscheinlich, {{span}}',
        possible: 'Schnee erst später möglich, {{span}}',
      },
    },
    dry: {
      today: 'Für den Rest des Tages trocken',
      tomorrow: 'Heute Nacht und morgen trocken',
    },
    mostlyDry: {
      today: 'Für den Rest des Tages meist trocken',
      tomorrow: 'Heute Nacht und morgen meist trocken',
    },
    unlikely: {
      today: 'Wohl trocken, höchstens {{chance}} Wahrscheinlichkeit',
      tomorrow: 'Heute Nacht und morgen höchstens {{chance}} Wahrscheinlichkeit',
    },
    incomplete: 'Sieht meist trocken aus, aber für einige Stunden fehlen Daten',
    noData: 'Für die nächsten Stunden fehlen die Regendaten. Aktualisiere später noch einmal.',
    expired: 'Diese Vorhersage ist abgelaufen. Aktualisiere, um eine neue zu laden.',
  },
  caution: {
    thunder: 'Geh bei Donner nach drinnen',
    freezingRain: 'Eisregen kann Wege spiegelglatt machen',
    wind: 'Starker Wind: Eine Regenjacke schützt besser',
    rainAndSnow: 'Rechne mit Regen und Schnee',
  },
  outfit: {
    today: {
      heavyCoat: 'Zieh einen Wintermantel an',
      coat: 'Zieh einen Mantel an',
      jacket: 'Zieh eine Jacke an',
      layers: 'Trag leichte Schichten',
      tshirt: 'T-Shirt-Wetter',
      lightHot: 'Zieh dich luftig an',
    },
    tomorrow: {
      heavyCoat: 'Zieh morgen einen Wintermantel an',
      coat: 'Zieh morgen einen Mantel an',
      jacket: 'Zieh morgen eine Jacke an',
      layers: 'Trag morgen leichte Schichten',
      tshirt: 'Morgen ist T-Shirt-Wetter',
      lightHot: 'Zieh dich morgen luftig an',
    },
    layerUp: '{{cue}}. Zwiebellook: {{min}} bis {{max}}',
    layerUpWarm: '{{cue}}. Extraschicht für den Tiefstwert von {{min}}',
  },
  spoiler: {
    rain: 'Regen ab etwa {{time}}',
    rainImminent: 'Gleich fängt es an zu regnen',
    rainPossible: 'Regen möglich ab etwa {{time}}',
    rainPossibleSoon: 'Gleich sind ein paar Tropfen möglich',
    rainTrace: 'Ein paar Tropfen möglich ab etwa {{time}}',
    rainTurning: 'Geht ab etwa {{time}} in Regen über',
    snow: 'Schnee ab etwa {{time}}',
    snowImminent: 'Gleich fängt es an zu schneien',
    snowPossible: 'Schnee möglich ab etwa {{time}}',
    snowPossibleSoon: 'Gleich sind ein paar Flocken möglich',
    snowTrace: 'Ein paar Flocken möglich ab etwa {{time}}',
    snowTurning: 'Geht ab etwa {{time}} in Schnee über',
    thunder: 'Gewitter ab etwa {{time}}',
    thunderImminent: 'Gleich kommt ein Gewitter',
    thunderPossible: 'Gewitter möglich ab etwa {{time}}',
    thunderPossibleSoon: 'Gleich ist ein Gewitter möglich',
    clearing: 'Klart ab etwa {{time}} auf',
    clearSpells: 'Wolkenlücken ab etwa {{time}}',
    fogLifting: 'Der Nebel lichtet sich ab etwa {{time}}',
    drying: 'Hört gegen {{time}} auf',
    break: 'Eine Pause ab etwa {{time}}',
    mayEase: 'Lässt ab etwa {{time}} vielleicht nach',
  },
  nowcast: {
    unknown: 'Gerade keine 15-Minuten-Vorhersage',
    dry: 'In den nächsten 2 Stunden trocken',
    rain: {
      possible: 'In den nächsten 2 Stunden ist Regen möglich',
      trace: 'In den nächsten 2 Stunden sind ein paar Tropfen möglich',
      starting: 'Regen beginnt gegen {{time}}',
      continuing: 'Regen in den nächsten 2 Stunden',
      onAndOff: 'In den nächsten 2 Stunden immer wieder Regen',
      easing: 'Der Regen lässt gegen {{time}} nach',
      mayContinue: 'Es kann noch eine Weile regnen',
      stopping: 'Der Regen sollte bald nachlassen',
    },
    snow: {
      possible: 'In den nächsten 2 Stunden ist Schnee möglich',
      trace: 'In den nächsten 2 Stunden sind ein paar Flocken möglich',
      starting: 'Schneefall beginnt gegen {{time}}',
      continuing: 'Schnee in den nächsten 2 Stunden',
      onAndOff: 'In den nächsten 2 Stunden immer wieder Schnee',
      easing: 'Der Schneefall lässt gegen {{time}} nach',
      mayContinue: 'Es kann noch eine Weile schneien',
      stopping: 'Der Schneefall sollte bald nachlassen',
    },
  },
  airQuality: {
    good: {
      label: 'Gut',
      guidance: 'Die Luft ist gut für alles im Freien.',
    },
    moderate: {
      label: 'Mäßig',
      guidance: 'Für die meisten unbedenklich. Geh es ruhiger an, wenn du sehr empfindlich bist.',
    },
    sensitive: {
      label: 'Ungesund für Empfindliche',
      guidance:
        'Kinder, Ältere und Menschen mit Herz- oder Lungenleiden sollten sich draußen schonen.',
    },
    unhealthy: {
      label: 'Ungesund',
      guidance: 'Vermeide Anstrengung im Freien und halte die Fenster geschlossen.',
    },
    veryUnhealthy: {
      label: 'Sehr ungesund',
      guidance: 'Geh nur kurz nach draußen und trag eine dicht sitzende Maske.',
    },
    hazardous: {
      label: 'Gefährlich',
      guidance: 'Bleib möglichst drinnen und halte die Fenster geschlossen.',
    },
  },
  explanation: {
    at: 'gegen {{time}}',
    atTomorrow: 'morgen gegen {{time}}',
    peak: {
      take: 'Die Wahrscheinlichkeit erreicht {{when}} {{chance}}. Ab {{take}} wirst du eher nass als nicht.',
      maybe:
        'Die Wahrscheinlichkeit erreicht {{when}} {{chance}}. Es kann trocken bleiben, aber ab {{maybe}} lohnt sich Vorsorge.',
      none: 'Die Wahrscheinlichkeit erreicht {{when}} nur {{chance}}. Ein Schirm lohnt sich erst ab {{maybe}}.',
    },
    nowcast:
      'Die 15-Minuten-Vorhersage erwartet {{when}} {{amount}}. Das reicht, um nass zu werden, egal was die Stundenwerte sagen.',
    noChance:
      'Die Vorhersage zeigt {{when}} Regen oder Schnee ohne Wahrscheinlichkeit. Das zählt als wahrscheinlich.',
    dry: 'In keiner der folgenden Stunden ist Niederschlag wahrscheinlich genug für einen Schirm.',
    dryGap: 'Trocken {{span}}',
    scope: {
      today: 'Die Empfehlung gilt für jede Stunde von jetzt bis {{end}}.',
      tomorrow: 'Ab {{end}} gilt die Empfehlung für heute Nacht und für morgen bis {{end}}.',
    },
    rules: {
      take: 'Nimm einen Schirm mit, wenn eine Stunde {{take}} erreicht oder in den nächsten 2 Stunden {{amount}} in 15 Minuten erwartet werden.',
      maybe:
        'Pack einen Taschenschirm ein, wenn der höchste Wert zwischen {{maybe}} und {{maybeMax}} liegt.',
      none: 'Lass ihn zu Hause, wenn jede Stunde unter {{maybe}} bleibt.',
    },
  },
};
