import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { PickerRow } from '@/components/ui/picker-row';
import { LANGUAGE_NAMES, LANGUAGES } from '@/constants/languages';
import { TEMPERATURE_UNITS, WIND_UNITS } from '@/constants/units';
import { useFormatter } from '@/hooks/use-formatter';
import { THEMES } from '@/services/settings/settings.repo';
import { useDisplayStore } from '@/stores/display-store';
import { changeSettings } from '@/stores/settings-actions';
import { useSettingsStore } from '@/stores/settings-store';

export function DisplaySettings(): ReactElement {
  const { t } = useFormatter();
  const options = useDisplayStore((state) => state.options);
  const selectedTheme = useSettingsStore((settings) => settings.theme);
  return (
    <ListGroup title={t('settings.displayTitle')}>
      <PickerRow
        icon={Thermometer}
        label={t('settings.temperature')}
        options={TEMPERATURE_UNITS.map((value) => ({ value, label: t(`settings.units.${value}`) }))}
        value={options.temperatureUnit}
        onChange={(temperatureUnit) => changeSettings({ temperatureUnit })}
        testID="settings-temperature"
        optionTestID="temperature-option"
      />
      <PickerRow
        icon={Wind}
        label={t('settings.wind')}
        options={WIND_UNITS.map((value) => ({ value, label: t(`settings.units.${value}`) }))}
        value={options.windUnit}
        onChange={(windUnit) => changeSettings({ windUnit })}
        testID="settings-wind"
        optionTestID="wind-option"
      />
      <PickerRow
        icon={Languages}
        label={t('settings.language')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={options.language}
        onChange={(language) => changeSettings({ language })}
        testID="settings-language"
        optionTestID="language-option"
      />
      <PickerRow
        icon={SunMoon}
        label={t('settings.theme')}
        options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        value={selectedTheme}
        onChange={(theme) => changeSettings({ theme })}
        testID="settings-theme"
        optionTestID="theme-option"
      />
    </ListGroup>
  );
}
