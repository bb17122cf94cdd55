import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { View } from 'react-native';
import { FONT_FILES } from '@/ui/fonts';
import { useColors } from '@/ui/theme';
import { NoticeBar } from './NoticeBar';

export function RootLayout() {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const backgroundColor = useColors().ground;
  if (!fontsLoaded && !fontError) return null;
  return (
    <View style={{ flex: 1, backgroundColor }}>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }} />
      <NoticeBar />
    </View>
  );
}
