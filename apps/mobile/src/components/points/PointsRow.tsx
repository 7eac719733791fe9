import type { PointsEntry } from '@prepaid-tag/contract/points';
import { memo } from 'react';
import { recentTime } from '@/core/time';
import { countPoints, formatPoints } from '@/features/points/domain/points-words';
import { openTransaction } from '@/features/transactions/application/opened-transaction';
import { layout } from '@/theme/layout';
import { useSurfaces } from '@/theme/surfaces';
import { AppText } from '../base/AppText';
import { IconTile } from '../base/Icon';
import { Summary } from '../base/Summary';
import { Touch } from '../base/Touch';

export const PointsRow = memo(function PointsRow({ entry }: { entry: PointsEntry }) {
  const earned = entry.points >= 0;
  const size = Math.abs(entry.points);
  const detail = `${earned ? 'Earned' : 'Taken back'} · ${recentTime(entry.createdAt)}`;
  return (
    <Touch
      label={`${entry.vendorName}, ${countPoints(size)}, ${detail}`}
      onPress={() => openTransaction(entry.transactionId)}
      style={[useSurfaces().row, layout.row]}
    >
      <IconTile
        name={earned ? 'star-outline' : 'arrow-undo-outline'}
        tone={earned ? 'accent' : 'quiet'}
        round
      />
      <Summary title={entry.vendorName} detail={detail} />
      <AppText variant="strong" figures ink={earned ? 'good' : 'quiet'}>
        {`${earned ? '+' : '−'}${formatPoints(size)}`}
      </AppText>
    </Touch>
  );
});
