import type { ListedVendor } from '@prepaid-tag/contract/vendors';
import { useMutation } from '@tanstack/react-query';
import { memo } from 'react';
import { View } from 'react-native';
import { explain } from '@/core/api/failure';
import { useLateFailure } from '@/core/use-late-failure';
import { setVendorBlock } from '@/features/tags/application/tag-writes';
import { layout } from '@/theme/layout';
import { useSurfaces } from '@/theme/surfaces';
import { IconTile } from '../base/Icon';
import { Spinner } from '../base/Spinner';
import { Summary } from '../base/Summary';
import { Touch } from '../base/Touch';
import { FieldFrame } from '../inputs/FieldFrame';
import { SwitchFace } from '../inputs/SwitchFace';

interface VendorBlockRowProps {
  tagId: string;
  vendor: ListedVendor;
  blocked: boolean;
  disabled: boolean;
}

export const VendorBlockRow = memo(function VendorBlockRow({
  tagId,
  vendor,
  blocked,
  disabled,
}: VendorBlockRowProps) {
  const { row } = useSurfaces();
  const { mutate, isPending, error, variables } = useMutation({
    mutationFn: (wanted: boolean) => setVendorBlock(tagId, vendor.id, wanted),
    onError: useLateFailure(),
  });
  // After a lost reply, the reload may show that it was saved after all.
  const unsaved = error !== null && variables !== blocked;

  return (
    <FieldFrame error={unsaved ? `Not saved. ${explain(error)}` : undefined}>
      <Touch
        role="switch"
        label={`Block ${vendor.name}`}
        aria-checked={blocked}
        aria-busy={isPending}
        disabled={disabled}
        onPress={() => !isPending && mutate(!blocked)}
        style={[row, layout.row]}
      >
        <IconTile
          name={blocked ? 'ban-outline' : 'storefront-outline'}
          tone={blocked ? 'bad' : 'accent'}
          round
        />
        <Summary title={vendor.name} detail={`${blocked ? 'Blocked' : 'Allowed'} · ${vendor.category}`} />
        <View style={layout.tightRow}>
          {isPending && <Spinner label="Saving" />}
          <SwitchFace on={blocked} />
        </View>
      </Touch>
    </FieldFrame>
  );
});
