import { Canvas, Image, type SkImage } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Stage } from './index.ios';

/** Fills its parent with whatever the stage last presented. */
export function StageView({ stage }: { stage: Stage }) {
  const [image, setImage] = useState<SkImage | null>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });

  useEffect(() => {
    stage.onPresent = () => {
      // The canvas draws on another thread, which cannot use this one's textures.
      const texture = stage.surface.makeImageSnapshot();
      setImage(texture.makeNonTextureImage());
      texture.dispose();
    };
    return () => {
      stage.onPresent = undefined;
    };
  }, [stage]);

  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <Canvas style={{ flex: 1 }}>
        <Image image={image} x={0} y={0} width={size.width} height={size.height} fit="fill" />
      </Canvas>
    </View>
  );
}
