import { updateSettings, type Settings } from '@/services/settings/settings.repo';

import { reportSaveFailure } from './toast-store';

/** Stores `changes`, and tells the user if that fails. */
export function changeSettings(changes: Partial<Settings>): void {
  updateSettings(changes).catch(reportSaveFailure);
}
