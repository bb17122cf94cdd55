import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/state/preferences';
import { Figure } from '@/ui/Figure';
import { DARK, SPACE } from '@/ui/theme';
import { useExplorer } from './useExplorer';

export function ExplorerFigures() {
  const { count } = useFormat();
  const exploration = useExplorer()?.exploration;
  if (!exploration) return null;
  const { tiles, square, cluster } = exploration;
  const figures = [
    { value: count(tiles), unit: tiles === 1 ? 'tile' : 'tiles' },
    { value: `${square.size}×${square.size}`, unit: 'square' },
    { value: count(cluster.length), unit: 'in cluster' },
  ];
  return (
    <View testID="explorer-figures" style={styles.figures}>
      {figures.map((quantity, i) => (
        <Figure
          key={i}
          variant="figureSmall"
          tone={i === 2 ? 'accent' : 'text'}
          quantity={quantity}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.m,
    marginHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: DARK.rule,
  },
});
