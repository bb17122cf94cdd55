import Trash from 'lucide-react-native/icons/trash';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { isInside, type StoredZone } from '@/core/privacy/zones';
import { useLibrary } from '@/state/library';
import { showNotice } from '@/state/notice';
import { useFormat } from '@/state/preferences';
import { setZoneRemoved } from '@/state/privacy';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';

export function ZoneList({
  zones,
  onShow,
}: {
  zones: StoredZone[];
  onShow(zone: StoredZone): void;
}) {
  const workouts = useLibrary((library) => library.workouts);
  const format = useFormat();
  const borderColor = useColors().rule;
  const uses = useMemo(
    () =>
      zones.map(
        (zone) =>
          workouts.filter(
            ({ route }) => route && (isInside(zone, route.first) || isInside(zone, route.last)),
          ).length,
      ),
    [workouts, zones],
  );

  if (zones.length === 0) {
    return (
      <Text tone="muted">
        No zones yet. One is made wherever three workouts start or end, or you can add your own.
      </Text>
    );
  }
  return zones.map((zone, i) => {
    const name = `Zone ${i + 1}`;
    const count = uses[i];
    const use =
      count === 1 ? '1 workout starts or ends' : `${format.count(count)} workouts start or end`;
    return (
      <View key={`${zone.lat} ${zone.lon}`} style={styles.zone}>
        <View style={styles.words}>
          <Row
            label={name}
            detail={`${zone.origin === 'user' ? 'Added by you' : 'Automatic'} · ${use} here`}
            onPress={() => onShow(zone)}
          />
        </View>
        <IconButton
          icon={Trash}
          label={`Remove ${name.toLowerCase()}`}
          tone="muted"
          onPress={() => remove(zone)}
          style={[styles.remove, { borderColor }]}
        />
      </View>
    );
  });
}

async function remove(zone: StoredZone): Promise<void> {
  if (!(await setZoneRemoved(zone, true))) return;
  showNotice({
    message: 'Zone removed. Videos and posters will show this place.',
    action: { label: 'Undo', run: () => void setZoneRemoved(zone, false) },
  });
}

const styles = StyleSheet.create({
  zone: { flexDirection: 'row' },
  words: { flex: 1 },
  remove: { borderBottomWidth: StyleSheet.hairlineWidth },
});
