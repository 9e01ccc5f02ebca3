import type { Translation } from '@/i18n/translation';

export const search: Translation<'search'> = {
  title: 'Añadir un lugar',
  placeholder: 'Nombre de la ciudad',
  clear: 'Borrar texto',
  saved: 'Guardado',
  credit: 'Nombres de lugares de GeoNames',
  tooShort: {
    title: 'Busca cualquier ciudad',
    description: 'Escribe su nombre local o el internacional.',
  },
  tooLong: {
    title: 'El nombre es demasiado largo',
    description: 'Usa {{limit}} caracteres como máximo.',
  },
  noResults: {
    title: 'No se encontró la ciudad',
    description: 'Prueba con el nombre internacional o con una ciudad cercana más grande.',
  },
  offline: {
    title: 'Sin conexión',
    description: 'Necesitas internet para buscar. Revisa tu conexión.',
  },
  server: {
    title: 'La búsqueda no funciona',
    description: 'El problema es nuestro. Inténtalo de nuevo en un momento.',
  },
  limitReached: {
    title: 'Ya tienes {{limit}} lugares',
    description: 'Elimina uno en Lugares para añadir otro.',
  },
  location: {
    denied: {
      title: 'No se permitió el acceso a la ubicación',
      description: 'Puedes buscar tu ciudad.',
    },
    blocked: {
      title: 'Sin acceso a la ubicación',
      description: 'Permítelo en los ajustes o busca tu ciudad.',
    },
    servicesOff: {
      title: 'La ubicación del teléfono está desactivada',
      description: 'Actívala o busca tu ciudad.',
    },
    timeout: {
      title: 'No se encontró tu ubicación',
      description: 'Prueba cerca de una ventana o busca tu ciudad.',
    },
  },
};
