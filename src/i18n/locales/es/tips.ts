import type { Translation } from '@/i18n/translation';

export const tips: Translation<'tips'> = {
  goIndoors:
    'Si oyes truenos, un rayo puede alcanzarte. Quédate bajo techo hasta 30 minutos después del último.',
  avoidTrees:
    'Un árbol no protege en una tormenta. Busca un edificio o un vehículo con techo metálico.',
  chargePhone: 'Las tormentas pueden cortar la luz. Carga el teléfono y ten una linterna a mano.',
  closeWindows:
    'Las ráfagas suelen llegar antes que la lluvia. Cierra las ventanas antes de salir.',
  shortSteps: 'Sobre hielo, da pasos cortos, apoya todo el pie y saca las manos de los bolsillos.',
  bridgesFreeze:
    'Los puentes y escalones se hielan primero. Si el suelo parece mojado, puede ser hielo.',
  gritEarly:
    'Echa sal en la entrada antes de que hiele. Es mucho más fácil que quitar el hielo después.',
  leaveEarly:
    'La nieve retrasa cualquier trayecto. Sal 15 minutos antes y usa calzado con buen agarre.',
  shovelFresh: 'Quita la nieve recién caída. Una vez pisada, se convierte en hielo.',
  clearCarRoof: 'Quita también la nieve del techo del auto, o caerá sobre el parabrisas al frenar.',
  spareSocks:
    'Lleva calcetines de repuesto. Los pies mojados por la nieve se quedan fríos todo el día.',
  exerciseIndoors:
    'Entrena bajo techo. Con el esfuerzo respiras varias veces más aire contaminado.',
  wearMask: 'Una mascarilla N95 o FFP2 bien ajustada filtra las partículas finas. Una bufanda, no.',
  sideStreets:
    'Camina por calles secundarias. A solo una calle del tráfico, el aire ya es más limpio.',
  dryShoes:
    'Rellena con papel los zapatos mojados y sécalos lejos del calor para que no se deformen.',
  lineBag: 'Una bolsa de plástico dentro de la mochila mantiene secos el portátil y los papeles.',
  brakeEarly: 'El asfalto resbala más cuando empieza a llover. Deja el doble de distancia.',
  beSeen:
    'Con lluvia, los conductores ven menos. Usa ropa llamativa y aparta el paraguas para mirar al cruzar.',
  skipDenim:
    'Los jeans tardan horas en secarse. Un pantalón sintético o de lana se seca mucho antes.',
  airUmbrella: 'Deja secar el paraguas entreabierto. Si lo guardas húmedo, se oxida y huele mal.',
  drinkEarly: 'Bebe antes de tener sed y lleva siempre una botella de agua.',
  closeBlinds:
    'Cierra persianas y ventanas de día y ventila cuando fuera esté más fresco que dentro.',
  parkedCar:
    'Un auto estacionado se calienta peligrosamente en minutos. Nunca dejes dentro a un niño o una mascota.',
  hotPavement:
    'Si el suelo te quema el dorso de la mano, también quema las patas y los pies descalzos.',
  checkNeighbours:
    'El calor afecta más a las personas mayores. Una llamada a un vecino o familiar puede ayudar.',
  secureBalcony: 'Guarda o sujeta lo que pese poco en el balcón: macetas, sillas y ropa tendida.',
  avoidBranches: 'Con viento fuerte, camina y estaciona lejos de árboles viejos y andamios.',
  crosswinds: 'En bici o en auto, cuidado con las ráfagas laterales en puentes y entre edificios.',
  holdCarDoor:
    'Sujeta bien la puerta del auto al abrirla. Una ráfaga puede arrancártela de la mano.',
  dippedLights: 'Con niebla, usa las luces bajas. Las altas se reflejan y ves menos.',
  wearReflectors:
    'Con niebla, los conductores te ven tarde. Lleva algo reflectante y enciende las luces de la bici.',
  checkDepartures: 'La niebla retrasa vuelos y ferris. Consulta tu horario antes de salir.',
  thinLayers: 'Varias capas finas abrigan más que una gruesa y son más fáciles de quitar.',
  warmPhone: 'El frío agota la batería del teléfono. Llévalo en un bolsillo interior.',
  shadedFrost: 'La escarcha dura más a la sombra. Pisa con cuidado donde no llega el sol.',
  airBriefly:
    'Abre bien las ventanas cinco minutos. El aire se renueva y las paredes no se enfrían.',
  reapplySunscreen:
    'En días así el sol es fuerte. Ponte protector solar antes de salir y repite cada dos horas.',
  shadowRule: 'Cuando tu sombra es más corta que tú, el sol quema más rápido. Ponte a cubierto.',
  uvThroughCloud:
    'Casi todos los rayos UV atraviesan las nubes finas: puedes quemarte aunque esté fresco.',
  hatAndGlasses:
    'Es fácil olvidar las orejas, el cuello y los ojos. Protégelos con sombrero y gafas de sol.',
  morningLight:
    'Diez minutos de luz natural por la mañana ayudan a dormir mejor, aunque esté nublado.',
  walkErrand: 'Con buen tiempo, haz tus compras a pie. Un kilómetro son unos doce minutos.',
  crossVentilate:
    'Abre ventanas en lados opuestos de la casa. La corriente renueva el aire en minutos.',
  proofShoes:
    'Impermeabiliza los zapatos mientras están secos. El aerosol necesita una noche para fijarse.',
  checkDrains: 'Aprovecha el buen tiempo para quitar las hojas de canaletas y desagües.',
  restEyes: 'Sal un momento y mira a lo lejos. Así descansan los ojos de las pantallas.',
};
