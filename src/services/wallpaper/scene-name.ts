import { scenes } from '@/i18n/locales/en/scenes';
import type { Translate } from '@/i18n/translator';
import type { Scene } from '@/services/scene/scene';

function isNamedSceneId(id: string): id is keyof typeof scenes {
  return id in scenes;
}

export function getSceneName({ id }: Scene, t: Translate): string {
  if (!isNamedSceneId(id)) throw new Error(`The scene "${id}" has no name in the locales.`);
  return t(`scenes.${id}`);
}
