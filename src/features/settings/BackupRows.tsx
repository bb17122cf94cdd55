import Archive from 'lucide-react-native/icons/archive';
import History from 'lucide-react-native/icons/history';
import { StyleSheet, View } from 'react-native';
import { backUp, cancelBackup, chooseBackup, useBackup } from '@/state/backup';
import { useLibrary } from '@/state/library';
import { Button } from '@/ui/Button';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row } from '@/ui/Row';
import { SPACE } from '@/ui/theme';

export function BackupRows() {
  const fraction = useBackup((backup) => backup.fraction);
  const empty = useLibrary(({ summaries }) => summaries.size === 0);
  return (
    <>
      {fraction === null ? (
        <Row
          icon={Archive}
          label="Back up"
          detail="One zip with every route, edit, zone and setting"
          disabled={empty}
          onPress={backUp}
        />
      ) : (
        <Row icon={Archive} label="Backing up…" detail="Keep the app open">
          <View style={styles.progress}>
            <ProgressBar label="Backup" fraction={fraction} />
          </View>
          <Button kind="quiet" label="Cancel" onPress={cancelBackup} />
        </Row>
      )}
      <Row
        icon={History}
        label="Restore a backup"
        detail="Adds to what is here and deletes nothing"
        onPress={chooseBackup}
      />
    </>
  );
}

const styles = StyleSheet.create({ progress: { width: 2 * SPACE.xxl } });
