import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { LANGUAGE_NAMES, LANGUAGES } from '@/constants/languages';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { mergeClasses } from '@/lib/class-names';
import { changeSettings } from '@/stores/settings-actions';

import { OnboardingLayout } from './onboarding-layout';

export function LanguageStep({ onContinue }: { onContinue: () => void }): ReactElement {
  const { t, language: selectedLanguage } = useFormatter();
  const isLargeText = useIsLargeText();
  return (
    <OnboardingLayout
      title={t('onboarding.languageTitle')}
      footer={
        <Button
          label={t('onboarding.continue')}
          onPress={onContinue}
          testID="onboarding-continue"
        />
      }
    >
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {LANGUAGES.map((language) => {
          const isSelected = language === selectedLanguage;
          return (
            <Pressable
              key={language}
              role="radio"
              aria-checked={isSelected}
              testID={`language-option-${language}`}
              onPress={() => changeSettings({ language })}
              className={mergeClasses(
                'min-h-12 grow flex-row items-center gap-1 rounded-xl border border-border bg-card px-3 py-1 active:opacity-70',
                isLargeText ? 'basis-full' : 'basis-[45%]',
                isSelected && 'border-primary bg-primary-muted',
              )}
            >
              <Text
                className={mergeClasses(
                  'flex-1 text-[15px]',
                  isSelected && 'font-semibold text-primary',
                )}
              >
                {LANGUAGE_NAMES[language]}
              </Text>
              {isSelected && <Icon icon={Check} size={16} color="primary" />}
            </Pressable>
          );
        })}
      </View>
    </OnboardingLayout>
  );
}
