import type { Translation } from '@/i18n/translation';

export const tips: Translation<'tips'> = {
  goIndoors:
    'Wenn du Donner hörst, kann dich ein Blitz erreichen. Bleib bis 30 Minuten nach dem letzten Donner drinnen.',
  avoidTrees:
    'Ein Baum schützt bei Gewitter nicht. Geh in ein Gebäude oder ein Auto mit Metalldach.',
  chargePhone:
    'Bei Gewitter kann der Strom ausfallen. Lade dein Handy und leg eine Taschenlampe bereit.',
  closeWindows: 'Gewitterböen kommen oft vor dem Regen. Schließ die Fenster, bevor du gehst.',
  shortSteps: 'Mach auf Eis kurze, flache Schritte und nimm die Hände aus den Taschen.',
  bridgesFreeze: 'Brücken und Treppen vereisen zuerst. Was nass aussieht, kann Eis sein.',
  gritEarly:
    'Streu vor der Haustür, bevor es glatt wird. Das ist viel leichter, als Eis zu entfernen.',
  leaveEarly: 'Schnee bremst jeden Weg. Geh 15 Minuten früher los und trag Schuhe mit Profil.',
  shovelFresh: 'Räum Schnee, solange er frisch ist. Festgetreten wird er zu Eis.',
  clearCarRoof:
    'Feg auch das Autodach frei, sonst rutscht der Schnee beim Bremsen auf die Scheibe.',
  spareSocks: 'Pack Ersatzsocken ein. Vom Matsch nasse Füße bleiben den ganzen Tag kalt.',
  exerciseIndoors:
    'Verleg dein Training nach drinnen. Bei Anstrengung atmest du ein Vielfaches an Schadstoffen ein.',
  wearMask: 'Eine dicht sitzende FFP2-Maske hält Feinstaub ab. Ein Schal nicht.',
  sideStreets: 'Nimm Nebenstraßen. Schon einen Block vom Verkehr entfernt ist die Luft sauberer.',
  dryShoes:
    'Stopf nasse Schuhe mit Papier aus und trockne sie fern der Heizung, dann bleiben sie in Form.',
  lineBag: 'Eine Plastiktüte im Rucksack hält Laptop und Papiere bei jedem Schauer trocken.',
  brakeEarly: 'Kurz nach Regenbeginn sind Straßen am rutschigsten. Halte doppelt so viel Abstand.',
  beSeen:
    'Bei Regen sehen Autofahrer weniger. Trag etwas Helles und schau vor dem Überqueren am Schirm vorbei.',
  skipDenim:
    'Jeans bleiben stundenlang nass. Hosen aus Kunstfaser oder Wolle fühlen sich viel schneller trocken an.',
  airUmbrella:
    'Lass einen nassen Schirm halb geöffnet trocknen. Feucht eingerollt rostet und müffelt er.',
  drinkEarly: 'Trink, bevor du Durst hast, und nimm überallhin eine Flasche Wasser mit.',
  closeBlinds:
    'Halte tagsüber Rollos und Fenster geschlossen und lüfte, sobald es draußen kühler ist als drinnen.',
  parkedCar:
    'Ein geparktes Auto wird in Minuten gefährlich heiß. Lass nie ein Kind oder Tier darin.',
  hotPavement:
    'Ist der Asphalt zu heiß für deinen Handrücken, ist er auch zu heiß für Pfoten und nackte Füße.',
  checkNeighbours:
    'Hitze trifft ältere Menschen am härtesten. Ein kurzer Anruf bei Nachbarn oder Verwandten kann helfen.',
  secureBalcony: 'Hol Leichtes vom Balkon herein oder bind es fest: Töpfe, Stühle und Wäsche.',
  avoidBranches: 'Halte bei starkem Wind Abstand zu alten Bäumen und Gerüsten, auch beim Parken.',
  crosswinds:
    'Rechne auf dem Rad und im Auto auf Brücken und zwischen Häusern mit plötzlichem Seitenwind.',
  holdCarDoor: 'Halte die Autotür beim Öffnen gut fest. Eine Böe kann sie dir aus der Hand reißen.',
  dippedLights:
    'Fahr im Nebel mit Abblendlicht. Fernlicht wird zurückgeworfen, und du siehst weniger.',
  wearReflectors:
    'Im Nebel sehen dich Autofahrer spät. Trag etwas Reflektierendes und schalte das Fahrradlicht ein.',
  checkDepartures: 'Nebel verzögert Flüge und Fähren. Prüf deine Abfahrt, bevor du losgehst.',
  thinLayers:
    'Mehrere dünne Schichten wärmen besser als eine dicke und lassen sich drinnen leichter ablegen.',
  warmPhone: 'Kälte leert den Handyakku. Trag das Handy in einer Innentasche.',
  shadedFrost:
    'Im Schatten hält sich Frost lange. Geh vorsichtig auf Wegen, die keine Sonne bekommen.',
  airBriefly:
    'Öffne die Fenster fünf Minuten ganz. Die Luft wird frisch, und die Wände bleiben warm.',
  reapplySunscreen:
    'An Tagen wie heute ist die Sonne stark. Creme dich vor dem Rausgehen ein und dann alle zwei Stunden.',
  shadowRule:
    'Ist dein Schatten kürzer als du, droht Sonnenbrand am schnellsten. Such dir Schatten.',
  uvThroughCloud:
    'UV-Strahlung dringt durch dünne Wolken. Sonnenbrand gibt es auch, wenn es sich kühl anfühlt.',
  hatAndGlasses:
    'Ohren, Nacken und Augen vergisst man leicht. Ein Hut mit Krempe und eine Sonnenbrille schützen alle drei.',
  morningLight: 'Zehn Minuten Tageslicht am Morgen helfen nachts beim Schlafen, auch bei Wolken.',
  walkErrand:
    'Ruhiges Wetter passt für Besorgungen zu Fuß. Ein Kilometer dauert etwa zwölf Minuten.',
  crossVentilate:
    'Öffne Fenster auf gegenüberliegenden Seiten. Der Durchzug tauscht die Luft in Minuten aus.',
  proofShoes:
    'Imprägniere deine Schuhe, solange sie trocken sind. Das Spray braucht eine Nacht zum Einwirken.',
  checkDrains:
    'Ruhiges Wetter ist die Gelegenheit, Dachrinnen und Balkonabflüsse von Laub zu befreien.',
  restEyes: 'Mach draußen Pause und schau in die Ferne. Das entspannt bildschirmmüde Augen.',
};
