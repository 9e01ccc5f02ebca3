import { settingsRepo } from '@/services/settings/settings.repo';

import { createRecordStore } from './record-store';

export const useSettingsStore = createRecordStore(settingsRepo);
