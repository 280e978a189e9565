import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createBpmProfile } from '@/domain/playlists/bpmProfile';
import type { ResolvedEntry } from '@/domain/playlists/entries';
import { formatBpmRange } from '@/i18n/format';
import { BarChart } from '@/ui/BarChart';

type BpmProfileProps = { entries: ResolvedEntry[] };

export const BpmProfile = memo(function BpmProfile({ entries }: BpmProfileProps): ReactElement {
  const { t } = useTranslation();
  const profile = createBpmProfile(entries);
  return (
    <BarChart
      label={t('playlist.bpmProfile', { range: formatBpmRange(profile) })}
      height={60}
      bars={profile.bars.map(({ durationMs, heightFraction }) => ({
        weight: durationMs,
        heightFraction,
        color: 'accent',
      }))}
    />
  );
});
