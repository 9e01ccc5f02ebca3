export const tips = {
  // Storm
  goIndoors:
    'If you can hear thunder, lightning can reach you. Wait indoors until 30 minutes after the last rumble.',
  avoidTrees:
    'A tree is no shelter in a thunderstorm. Head for a building or a car with a metal roof.',
  chargePhone: 'Storms can cut the power. Charge your phone and know where the torch is.',
  closeWindows: 'Storm gusts often arrive before the rain. Shut the windows before you go out.',
  // Ice
  shortSteps: 'On ice, take short, flat steps and keep your hands out of your pockets.',
  bridgesFreeze: 'Bridges and steps freeze first. If the ground looks wet, treat it as ice.',
  gritEarly:
    'Grit your doorstep before the ice forms. It is far easier than clearing it afterwards.',
  // Snow
  leaveEarly: 'Snow slows every journey. Leave 15 minutes early and wear shoes with a deep tread.',
  shovelFresh: 'Clear snow while it is fresh. Once trodden, it turns to ice.',
  clearCarRoof:
    'Brush the snow off the car’s roof too, or it slides over the windscreen when you brake.',
  spareSocks: 'Pack spare socks. Feet that are wet from slush stay cold all day.',
  // Air
  exerciseIndoors:
    'Move your workout indoors. Hard breathing draws in several times more polluted air.',
  wearMask: 'A close-fitting N95 or FFP2 mask keeps out fine dust. A scarf does not.',
  sideStreets: 'Walk along side streets. The air is cleaner even one block from heavy traffic.',
  // Rain
  dryShoes:
    'Stuff wet shoes with paper and dry them away from the heater, so they keep their shape.',
  lineBag: 'A plastic bag inside your backpack keeps a laptop and papers dry in any shower.',
  brakeEarly: 'Roads are most slippery just after rain begins. Leave twice the usual gap.',
  beSeen:
    'Drivers see less in the rain. Wear something bright, and look round your umbrella before crossing.',
  skipDenim: 'Jeans stay wet for hours. Synthetic or wool trousers feel dry much sooner.',
  airUmbrella: 'Leave a wet umbrella half open to dry. Rolled up damp, it rusts and smells.',
  // Heat
  drinkEarly: 'Drink before you feel thirsty, and take a bottle of water wherever you go.',
  closeBlinds:
    'Keep blinds and windows shut by day, and air the rooms once it is cooler outside than in.',
  parkedCar: 'A parked car gets dangerously hot in minutes. Never leave a child or a pet inside.',
  hotPavement:
    'If the pavement is too hot for the back of your hand, it is too hot for paws and bare feet.',
  checkNeighbours:
    'Heat is hardest on older people. A short call to a neighbour or relative can help.',
  // Wind
  secureBalcony: 'Bring in or tie down anything light on the balcony: pots, chairs and washing.',
  avoidBranches: 'In strong wind, walk and park away from old trees and scaffolding.',
  crosswinds: 'Cycling or driving, expect sudden side gusts on bridges and between buildings.',
  holdCarDoor: 'Hold the car door firmly as you open it. A gust can pull it out of your hand.',
  // Fog
  dippedLights: 'Use dipped headlights in fog. Full beam reflects back and you see less.',
  wearReflectors:
    'In fog, drivers see you late. Wear something reflective and switch on your bike lights.',
  checkDepartures: 'Fog delays flights and ferries. Check your departure before you set off.',
  // Cold
  thinLayers: 'Several thin layers are warmer than one thick one, and easier to shed indoors.',
  warmPhone: 'Cold drains a phone’s battery. Carry it in an inside pocket.',
  shadedFrost: 'Frost lingers in the shade. Tread carefully on paths that the sun does not reach.',
  airBriefly: 'Open the windows wide for five minutes. The air is renewed and the walls stay warm.',
  // Sun
  reapplySunscreen:
    'The sun is strong on days like this. Put on sunscreen before you go out, and again every two hours.',
  shadowRule: 'When your shadow is shorter than you are, the sun burns fastest. Look for shade.',
  uvThroughCloud: 'Most UV passes through thin cloud, so you can burn even when it feels cool.',
  hatAndGlasses:
    'Ears, neck and eyes are easy to forget. A brimmed hat and sunglasses cover all three.',
  // Mild
  morningLight: 'Ten minutes of morning daylight helps you sleep at night, even under cloud.',
  walkErrand: 'Calm weather suits errands on foot. A kilometre takes about twelve minutes.',
  crossVentilate:
    'Open windows on opposite sides of your home. The draught renews the air in minutes.',
  proofShoes: 'Waterproof your shoes while they are dry. The spray needs a night to set.',
  checkDrains: 'Quiet weather is the time to clear leaves from gutters and balcony drains.',
  restEyes:
    'Take a break outside and look into the distance. It rests eyes that are tired from screens.',
};
