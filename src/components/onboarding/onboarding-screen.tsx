import { useState, type ReactElement } from 'react';

import { SearchScreen } from '@/components/search/search-screen';
import type { SaveFailure } from '@/hooks/use-current-location';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { changeSettings } from '@/stores/settings-actions';
import { useSettingsStore } from '@/stores/settings-store';

import { LanguageStep } from './language-step';
import { PlaceStep } from './place-step';

const openLanguageStep = (): void => changeSettings({ onboardingStep: 'language' });
const openPlaceStep = (): void => changeSettings({ onboardingStep: 'place' });

const BACK_ACTIONS = { language: undefined, place: openLanguageStep, search: openPlaceStep };

/** The step is stored, so onboarding resumes there after the app is killed or reloaded. */
export function OnboardingScreen(): ReactElement {
  const step = useSettingsStore((settings) => settings.onboardingStep);
  const [failure, setFailure] = useState<SaveFailure>();
  useHardwareBack(BACK_ACTIONS[step]);

  function openSearchStep(locationFailure?: SaveFailure): void {
    setFailure(locationFailure);
    changeSettings({ onboardingStep: 'search' });
  }

  if (step === 'language') return <LanguageStep onContinue={openPlaceStep} />;
  if (step === 'place') return <PlaceStep onBack={openLanguageStep} onSearch={openSearchStep} />;
  return <SearchScreen initialFailure={failure} onBack={openPlaceStep} />;
}
