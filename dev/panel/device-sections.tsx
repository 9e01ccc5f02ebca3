import type { ReactElement } from 'react';

import { HOUR_MS } from '@/constants/durations';

import { LOCATION_SCRIPTS, useDevStore } from '../dev-store';
import { PanelButton, PanelSection } from './panel-controls';

const CLOCK_STEP_HOURS = [1, 6, 24, 73];

export function ClockSection(): ReactElement {
  const clockOffsetMs = useDevStore((state) => state.clockOffsetMs);
  return (
    <PanelSection title={`Clock offset: ${(clockOffsetMs / HOUR_MS).toFixed(1)} h`}>
      {CLOCK_STEP_HOURS.map((hours) => (
        <PanelButton
          key={hours}
          label={`+${hours} h`}
          onPress={() => useDevStore.setState({ clockOffsetMs: clockOffsetMs + hours * HOUR_MS })}
        />
      ))}
      <PanelButton label="Reset" onPress={() => useDevStore.setState({ clockOffsetMs: 0 })} />
    </PanelSection>
  );
}

export function NetworkSection(): ReactElement {
  const isOffline = useDevStore((state) => state.isOffline);
  return (
    <PanelSection title="Network">
      <PanelButton
        label="Offline"
        isSelected={isOffline}
        onPress={() => useDevStore.setState({ isOffline: !isOffline })}
      />
    </PanelSection>
  );
}

export function LocationSection(): ReactElement {
  const selectedScript = useDevStore((state) => state.locationScript);
  return (
    <PanelSection title="Location">
      {LOCATION_SCRIPTS.map((locationScript) => (
        <PanelButton
          key={locationScript}
          label={locationScript}
          isSelected={locationScript === selectedScript}
          onPress={() => useDevStore.setState({ locationScript })}
        />
      ))}
    </PanelSection>
  );
}
