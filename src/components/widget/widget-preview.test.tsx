import { render, screen } from '@testing-library/react-native';

import { WidgetPreview } from '@/components/widget/widget-preview';
import { DAY_MS } from '@/constants/durations';
import { buildWidgetEntry } from '@/services/widget/build-widget-timeline';
import type { Forecast } from '@/services/forecast/forecast';
import { buildForecast, getTestInstant } from '@/test/forecast-builder';
import { buildFormatter } from '@/test/formatter-builder';
import { buildPlace } from '@/test/place-builder';

function buildEntry(forecast: Forecast | null, now = getTestInstant('09:00')) {
  const input = { place: buildPlace(), placeName: 'Vienna', formatter: buildFormatter() };
  return buildWidgetEntry({ ...input, forecast, now });
}

describe.each(['small', 'medium'] as const)('the %s widget', (size) => {
  test('shows the verdict', async () => {
    await render(<WidgetPreview entry={buildEntry(buildForecast())} size={size} />);

    expect(screen.getByText('No umbrella needed')).toBeOnTheScreen();
  });

  test('shows a badge on a stale forecast', async () => {
    const entry = buildEntry(buildForecast(), getTestInstant('10:00') + DAY_MS);

    await render(<WidgetPreview entry={entry} size={size} />);

    expect(screen.getByText('Outdated')).toBeOnTheScreen();
  });

  test('is one image to a screen reader', async () => {
    await render(<WidgetPreview entry={buildEntry(null)} size={size} />);

    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Vienna. No forecast yet. Tap to load it.',
    );
  });
});
