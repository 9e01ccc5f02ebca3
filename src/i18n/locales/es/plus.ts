import type { Translation } from '@/i18n/translation';

export const plus: Translation<'plus'> = {
  name: 'Skysill Plus',
  summary: 'Paisajes realistas, Mix diario y tu propio fondo',
  status: {
    free: 'Obtener Plus',
    preview: 'Prueba gratis',
    plus: 'Plus está activo',
    previewEnded: 'Tu prueba gratis terminó',
    subscriptionEnded: 'Tu suscripción terminó',
    unverified: 'No se pudo confirmar Plus',
  },
  timeLeft: {
    days_one: '{{count}} día restante',
    days_other: '{{count}} días restantes',
    hours_one: '{{count}} hora restante',
    hours_other: '{{count}} horas restantes',
    minutes_one: '{{count}} minuto restante',
    minutes_other: '{{count}} minutos restantes',
  },
  previewStatus: 'Prueba gratis: {{timeLeft}}',
  manage: 'Gestionar suscripción',
  restore: 'Restaurar compras',
  restored: 'Se restauró Plus.',
  headline: 'Tu cielo, con las mejores vistas',
  benefits: {
    realistic: {
      title: 'Paisajes realistas',
      body: 'Seis paisajes bajo el cielo de tu zona.',
    },
    dailyMix: {
      title: 'Mix diario',
      body: 'Cada día, una de las doce escenas.',
    },
    live: {
      title: 'Fondo animado',
      body: 'Tu pantalla de inicio cambia con el cielo.',
    },
    still: {
      title: 'Fondos de pantalla',
      body: 'Guarda cualquier escena como imagen.',
    },
  },
  subscribe: 'Suscribirme por mes',
  subscribeFor: 'Suscribirme por {{price}} al mes',
  startPreview: 'Probar 3 días gratis',
  previewTerms: 'La prueba termina sola y nunca se cobra.',
  renewalTerms: 'Se renueva cada mes hasta que canceles en la tienda.',
  success: {
    plus: {
      title: 'Ya tienes Plus',
      body: 'Todas las escenas son tuyas. Gracias por tu apoyo.',
    },
    preview: {
      title: 'Empezó tu prueba gratis',
      body: 'Todas las escenas son tuyas hasta que termine. No se renueva y no hay nada que cancelar.',
    },
    continue: 'Continuar',
  },
  notices: {
    unreachable: {
      title: 'No hay conexión con la tienda',
      body: 'Revisa tu conexión para ver el precio.',
    },
    pending: {
      title: 'Pago pendiente',
      body: 'Plus se activará en cuanto la tienda lo confirme.',
    },
    previewUsed: {
      title: 'Ya usaste la prueba',
      body: 'La prueba gratis solo se puede usar una vez.',
    },
    nothingToRestore: {
      title: 'Nada que restaurar',
      body: 'Esta cuenta de la tienda no tiene una suscripción activa a Plus.',
    },
    purchaseFailed: {
      title: 'No se pudo completar',
      body: 'Inténtalo de nuevo. Si se te cobró, elige Restaurar compras.',
    },
    restoreFailed: {
      title: 'No se pudo restaurar',
      body: 'La tienda no respondió. Revisa tu conexión e inténtalo de nuevo.',
    },
  },
  prompt: {
    story: 'Volviste a las escenas de estilo Cuento.',
    staticWallpaper: 'Sin Plus, tu fondo es una imagen fija.',
    unverified: 'Conéctate para que la tienda lo confirme.',
    action: 'Ver Plus',
  },
  terms: {
    title: 'Términos de uso',
    link: 'Términos',
    use: {
      title: 'Uso de Skysill',
      body: 'Skysill sirve para planear el día y no es un servicio de alertas de emergencia. Los pronósticos pueden fallar. Las escenas son para tu uso personal en tus propios dispositivos.',
    },
    subscription: {
      title: 'La suscripción',
      body: 'Plus cuesta el precio mensual que se muestra antes de comprar y se cobra a tu cuenta de la tienda de apps. Se renueva cada mes, salvo que canceles al menos 24 horas antes de que termine el periodo. Puedes cancelar cuando quieras en los ajustes de suscripciones de la tienda y conservar Plus hasta el final del mes pagado.',
    },
    preview: {
      title: 'La prueba gratis',
      body: 'La prueba desbloquea todo Plus durante 72 horas y se puede usar una vez. Nunca se renueva ni se convierte en suscripción.',
    },
    ending: {
      title: 'Cuando Plus termina',
      body: 'Tu escena vuelve al estilo Cuento y el fondo animado pasa a ser una imagen fija. Los pronósticos, las recomendaciones, las notificaciones y el widget siguen siendo gratis. Si no hay conexión con la tienda, la suscripción sigue funcionando tres días.',
    },
    refunds: {
      title: 'Reembolsos',
      body: 'Tu tienda de apps gestiona los pagos y reembolsos según sus propios términos, que también se aplican. Eliminar la app o sus datos no cancela la suscripción.',
    },
  },
};
