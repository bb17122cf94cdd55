import { useState } from 'react';
import { backUp, cancelBackup, useBackup } from '@/state/backup';
import { Button } from '@/ui/Button';
import { ProgressBar } from '@/ui/ProgressBar';
import { Sheet } from '@/ui/Sheet';
import { SwitchRow } from '@/ui/SwitchRow';
import { Text } from '@/ui/Text';

export function BackupSheet({ onClose }: { onClose(): void }) {
  const fraction = useBackup((backup) => backup.fraction);
  const [withGpx, setWithGpx] = useState(true);
  const running = fraction !== null;
  const start = () => backUp({ withGpx }).then(onClose);

  return (
    // A stray tap beside the sheet must not throw minutes of work away, so closing does not cancel.
    <Sheet title="Back up" onClose={onClose}>
      <Text>
        One zip with every route, favorite, edit, privacy zone and setting. It shows where you live,
        so keep it somewhere private.
      </Text>
      {running ? (
        <>
          <ProgressBar label="Backup" fraction={fraction} />
          <Text variant="label" tone="muted">
            {`${Math.round(fraction * 100)}% done. Keep the app open.`}
          </Text>
        </>
      ) : (
        <SwitchRow
          label="Add a GPX copy of each route"
          detail="For other apps. Without them the backup is smaller, much quicker and restores the same."
          value={withGpx}
          onChange={setWithGpx}
        />
      )}
      <Button
        kind={running ? 'secondary' : 'primary'}
        label={running ? 'Cancel' : 'Save backup'}
        onPress={running ? cancelBackup : start}
      />
    </Sheet>
  );
}
