import FileUp from 'lucide-react-native/icons/file-up';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { StyleSheet, View } from 'react-native';
import { pickFiles, pickFolder } from '@/platform/files';
import { Button } from '@/ui/Button';
import { SPACE } from '@/ui/theme';
import { startImport } from './start-import';

export function ImportButtons({ kind = 'primary' }: { kind?: 'primary' | 'secondary' }) {
  const chooseFolder = pickFolder;
  return (
    <View style={styles.buttons}>
      <Button
        kind={kind}
        icon={FileUp}
        label="Choose files"
        onPress={() => startImport(pickFiles({ multiple: true }))}
      />
      {chooseFolder && (
        <Button
          kind="secondary"
          icon={FolderOpen}
          label="Choose a folder"
          onPress={() => startImport(chooseFolder())}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACE.s } });
