import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import type { FieldBinding } from '@/core/forms/use-form';
import { type ScanPhase, useTagScan } from '@/features/tags/application/use-tag-scan';
import { layout } from '@/theme/layout';
import { useSurfaces } from '@/theme/surfaces';
import { Button } from '../base/Button';
import { IconTile } from '../base/Icon';
import { Summary } from '../base/Summary';
import { FieldFrame } from '../inputs/FieldFrame';
import { TextField } from '../inputs/TextField';

const READY = { title: 'Scan the tag', detail: 'Or type its printed code below.' };

const SCAN_WORDS: Record<Exclude<ScanPhase, 'unsupported'>, typeof READY> = {
  ready: READY,
  cancelled: READY,
  scanning: { title: 'Ready to scan', detail: 'Hold the tag still against the back of your phone.' },
  switched_off: { title: 'NFC is switched off', detail: 'Turn it on and scan again, or type the code.' },
  timed_out: { title: 'No tag was found', detail: 'Move the tag slowly over the back of your phone.' },
  not_a_tag: {
    title: 'That is not a payment tag',
    detail: 'Keep other cards and phones away, and scan again.',
  },
  failed: { title: 'The tag could not be read', detail: 'Scan again, or type the code.' },
};

interface TagIdentityFieldsProps {
  tagUid: FieldBinding<string>;
  code: FieldBinding<string>;
}

/** A scan, where the phone can, or else the printed code. */
export function TagIdentityFields({ tagUid, code }: TagIdentityFieldsProps): ReactNode {
  const { card } = useSurfaces();
  const { phase, start, stop, openSettings } = useTagScan(tagUid.onChange);
  const scanned = tagUid.value !== '';

  function scanAfresh(): void {
    tagUid.onChange('');
    start();
  }

  return (
    <>
      {phase !== 'unsupported' && (
        <FieldFrame error={tagUid.error}>
          <View style={[card, layout.stack]}>
            <View accessible aria-live="polite" style={layout.row}>
              <IconTile
                name={scanned ? 'checkmark' : 'radio-outline'}
                tone={scanned ? 'good' : 'accent'}
                size={48}
              />
              <Summary {...(scanned ? { title: 'Tag scanned', detail: tagUid.value } : SCAN_WORDS[phase])} />
            </View>
            {phase === 'switched_off' && Platform.OS === 'android' && (
              <Button kind="secondary" compact label="Open NFC settings" onPress={openSettings} />
            )}
            {phase === 'scanning' ? (
              <Button kind="secondary" compact label="Stop scanning" onPress={stop} />
            ) : (
              <Button
                kind="secondary"
                compact
                label={scanned ? 'Scan again' : 'Scan with NFC'}
                onPress={scanAfresh}
              />
            )}
            {scanned && (
              <Button kind="link" label="Type the code instead" onPress={() => tagUid.onChange('')} />
            )}
          </View>
        </FieldFrame>
      )}
      {!scanned && (
        <TextField
          label="Tag code"
          hint="The 16 letters and digits printed on the tag."
          placeholder="XXXX-XXXX-XXXX-XXXX"
          autoCapitalize="characters"
          field={code}
        />
      )}
    </>
  );
}
