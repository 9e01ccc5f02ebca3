import type { Translation } from '@/i18n/translation';

export const tips: Translation<'tips'> = {
  goIndoors:
    'Si vous entendez le tonnerre, la foudre peut vous atteindre. Restez à l’abri 30 minutes après le dernier coup.',
  avoidTrees:
    'Un arbre ne protège pas de l’orage. Gagnez un bâtiment ou une voiture à toit métallique.',
  chargePhone:
    'Un orage peut couper le courant. Chargez votre téléphone et gardez une lampe à portée de main.',
  closeWindows:
    'Les rafales précèdent souvent la pluie d’orage. Fermez les fenêtres avant de sortir.',
  shortSteps: 'Sur le verglas, marchez à petits pas, pieds à plat et mains hors des poches.',
  bridgesFreeze:
    'Les ponts et les marches gèlent en premier. Un sol qui semble mouillé peut être verglacé.',
  gritEarly:
    'Salez devant votre porte avant le gel. C’est bien plus simple que de casser la glace ensuite.',
  leaveEarly:
    'La neige ralentit tous les trajets. Partez 15 minutes plus tôt, avec des semelles crantées.',
  shovelFresh:
    'Déblayez la neige tant qu’elle est fraîche. Une fois tassée, elle devient de la glace.',
  clearCarRoof:
    'Déneigez aussi le toit de la voiture, sinon la neige glissera sur le pare-brise au freinage.',
  spareSocks:
    'Emportez des chaussettes de rechange. Des pieds mouillés restent froids toute la journée.',
  exerciseIndoors:
    'Faites votre sport à l’intérieur. À l’effort, on inspire plusieurs fois plus d’air pollué.',
  wearMask: 'Un masque FFP2 bien ajusté arrête les particules fines. Une écharpe, non.',
  sideStreets:
    'Passez par les petites rues. À un pâté de maisons du trafic, l’air est déjà plus sain.',
  dryShoes:
    'Bourrez de papier les chaussures mouillées et séchez-les loin du radiateur\u00a0: elles garderont leur forme.',
  lineBag:
    'Un sac plastique dans le sac à dos garde l’ordinateur et les papiers au sec sous l’averse.',
  brakeEarly: 'La route glisse surtout aux premières gouttes. Doublez la distance de sécurité.',
  beSeen:
    'Sous la pluie, les conducteurs voient moins bien. Portez du clair et relevez le parapluie avant de traverser.',
  skipDenim:
    'Un jean reste mouillé des heures. Un pantalon en laine ou en synthétique sèche bien plus vite.',
  airUmbrella: 'Laissez sécher le parapluie entrouvert. Roulé humide, il rouille et sent mauvais.',
  drinkEarly: 'Buvez avant d’avoir soif et emportez toujours une bouteille d’eau.',
  closeBlinds: 'Fermez volets et fenêtres le jour, puis aérez quand il fait plus frais dehors.',
  parkedCar:
    'Une voiture garée devient un four en quelques minutes. N’y laissez jamais un enfant ou un animal.',
  hotPavement: 'Si le sol brûle le dos de votre main, il brûle aussi les pattes et les pieds nus.',
  checkNeighbours:
    'La chaleur éprouve surtout les aînés. Prenez des nouvelles d’un voisin ou d’un proche.',
  secureBalcony:
    'Rentrez ou attachez tout ce qui est léger sur le balcon\u00a0: pots, chaises et linge.',
  avoidBranches: 'Par vent fort, marchez et garez-vous loin des vieux arbres et des échafaudages.',
  crosswinds:
    'À vélo ou en voiture, gare aux rafales latérales sur les ponts et entre les immeubles.',
  holdCarDoor: 'Tenez bien la portière en l’ouvrant. Une rafale peut vous l’arracher des mains.',
  dippedLights:
    'Dans le brouillard, roulez en feux de croisement. Les pleins phares vous éblouissent.',
  wearReflectors:
    'Dans le brouillard, on vous voit tard. Portez du réfléchissant et allumez les feux du vélo.',
  checkDepartures:
    'Le brouillard retarde avions et ferries. Vérifiez votre horaire avant de partir.',
  thinLayers:
    'Plusieurs couches fines tiennent plus chaud qu’une épaisse et se retirent plus facilement.',
  warmPhone: 'Le froid vide la batterie du téléphone. Gardez-le dans une poche intérieure.',
  shadedFrost: 'Le givre persiste à l’ombre. Marchez prudemment là où le soleil ne passe pas.',
  airBriefly:
    'Ouvrez grand les fenêtres cinq minutes. L’air se renouvelle et les murs restent chauds.',
  reapplySunscreen:
    'Par ce temps, le soleil tape fort. Mettez de la crème solaire avant de sortir, puis toutes les deux heures.',
  shadowRule:
    'Quand votre ombre est plus courte que vous, le soleil brûle plus vite. Abritez-vous.',
  uvThroughCloud:
    'La plupart des UV traversent les nuages fins\u00a0: on peut brûler même quand il fait frais.',
  hatAndGlasses:
    'On oublie vite les oreilles, la nuque et les yeux. Chapeau et lunettes de soleil protègent les trois.',
  morningLight: 'Dix minutes de lumière du matin aident à bien dormir, même par temps couvert.',
  walkErrand:
    'Par temps calme, faites vos courses à pied. Un kilomètre prend environ douze minutes.',
  crossVentilate:
    'Ouvrez des fenêtres opposées. Le courant d’air renouvelle tout en quelques minutes.',
  proofShoes:
    'Imperméabilisez vos chaussures quand elles sont sèches. Le produit agit en une nuit.',
  checkDrains: 'Profitez du temps calme pour ôter les feuilles des gouttières et des évacuations.',
  restEyes:
    'Faites une pause dehors et regardez au loin. Cela repose les yeux fatigués par les écrans.',
};
