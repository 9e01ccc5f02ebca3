import type { Translation } from '@/i18n/translation';

export const tips: Translation<'tips'> = {
  goIndoors:
    'Se dá para ouvir o trovão, o raio pode chegar até você. Fique abrigado até 30 minutos após o último.',
  avoidTrees: 'Árvore não é abrigo em tempestade. Procure um prédio ou um carro com teto de metal.',
  chargePhone:
    'Tempestades podem derrubar a energia. Carregue o celular e deixe uma lanterna à mão.',
  closeWindows: 'As rajadas costumam chegar antes da chuva. Feche as janelas antes de sair.',
  shortSteps: 'No gelo, dê passos curtos, apoie o pé inteiro e tire as mãos dos bolsos.',
  bridgesFreeze: 'Pontes e degraus congelam primeiro. Se o chão parecer molhado, pode ser gelo.',
  gritEarly:
    'Jogue sal na entrada antes de o gelo se formar. É bem mais fácil do que tirá-lo depois.',
  leaveEarly:
    'A neve atrasa qualquer trajeto. Saia 15 minutos antes e use calçados antiderrapantes.',
  shovelFresh: 'Remova a neve assim que cair. Depois de pisada, ela vira gelo.',
  clearCarRoof: 'Tire a neve do teto do carro também, ou ela desliza sobre o para-brisa na freada.',
  spareSocks: 'Leve um par extra de meias. Pés molhados de neve ficam frios o dia todo.',
  exerciseIndoors:
    'Treine em local fechado. Com o esforço, você respira várias vezes mais ar poluído.',
  wearMask: 'Uma máscara N95 ou PFF2 bem ajustada barra a poeira fina. Um cachecol, não.',
  sideStreets: 'Ande por ruas laterais. A um quarteirão do trânsito pesado, o ar já é mais limpo.',
  dryShoes: 'Encha os sapatos molhados com papel e seque-os longe do calor para não deformarem.',
  lineBag:
    'Um saco plástico dentro da mochila mantém o notebook e os papéis secos em qualquer chuva.',
  brakeEarly: 'A pista fica mais escorregadia no começo da chuva. Mantenha o dobro da distância.',
  beSeen:
    'Na chuva, os motoristas enxergam menos. Use cores vivas e afaste o guarda-chuva para olhar antes de atravessar.',
  skipDenim: 'Jeans leva horas para secar. Calças de tecido sintético ou de lã secam bem antes.',
  airUmbrella:
    'Deixe o guarda-chuva secar entreaberto. Guardado úmido, ele enferruja e cheira mal.',
  drinkEarly: 'Beba água antes de sentir sede e leve sempre uma garrafa.',
  closeBlinds:
    'Feche cortinas e janelas de dia e ventile a casa quando estiver mais fresco lá fora.',
  parkedCar:
    'Um carro parado esquenta perigosamente em minutos. Nunca deixe crianças ou animais dentro.',
  hotPavement: 'Se o chão queima as costas da sua mão, também queima patas e pés descalços.',
  checkNeighbours:
    'O calor pesa mais para os idosos. Uma ligação para um vizinho ou parente pode ajudar.',
  secureBalcony: 'Recolha ou prenda o que for leve na varanda: vasos, cadeiras e roupas no varal.',
  avoidBranches: 'Com vento forte, ande e estacione longe de árvores antigas e andaimes.',
  crosswinds: 'De bicicleta ou de carro, cuidado com rajadas laterais em pontes e entre prédios.',
  holdCarDoor: 'Segure firme a porta do carro ao abrir. Uma rajada pode arrancá-la da sua mão.',
  dippedLights: 'Na neblina, use o farol baixo. O alto reflete e você enxerga menos.',
  wearReflectors:
    'Na neblina, os motoristas demoram a ver você. Use algo refletivo e acenda as luzes da bicicleta.',
  checkDepartures: 'A neblina atrasa voos e balsas. Confira o horário antes de sair.',
  thinLayers: 'Várias camadas finas aquecem mais que uma grossa e são mais fáceis de tirar.',
  warmPhone: 'O frio descarrega a bateria do celular. Leve-o em um bolso interno.',
  shadedFrost: 'A geada dura mais na sombra. Pise com cuidado onde o sol não bate.',
  airBriefly: 'Abra bem as janelas por cinco minutos. O ar se renova e as paredes não esfriam.',
  reapplySunscreen:
    'Em dias assim, o sol é forte. Passe protetor antes de sair e reaplique a cada duas horas.',
  shadowRule:
    'Quando sua sombra está menor que você, o sol queima mais rápido. Procure se proteger.',
  uvThroughCloud:
    'A maior parte dos raios UV atravessa nuvens finas: dá para se queimar mesmo com tempo fresco.',
  hatAndGlasses:
    'É fácil esquecer orelhas, pescoço e olhos. Chapéu de aba e óculos de sol protegem os três.',
  morningLight:
    'Dez minutos de luz natural pela manhã ajudam a dormir à noite, mesmo com o céu nublado.',
  walkErrand:
    'Tempo calmo é bom para resolver as coisas a pé. Um quilômetro leva uns doze minutos.',
  crossVentilate: 'Abra janelas em lados opostos da casa. A corrente renova o ar em minutos.',
  proofShoes:
    'Impermeabilize os sapatos enquanto estão secos. O spray precisa de uma noite para agir.',
  checkDrains: 'Aproveite o tempo calmo para tirar as folhas das calhas e dos ralos.',
  restEyes: 'Faça uma pausa lá fora e olhe para longe. Isso descansa os olhos das telas.',
};
