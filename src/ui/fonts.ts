import { Archivo_400Regular } from '@expo-google-fonts/archivo/400Regular';
import { Archivo_600SemiBold } from '@expo-google-fonts/archivo/600SemiBold';
import { Archivo_800ExtraBold_Italic } from '@expo-google-fonts/archivo/800ExtraBold_Italic';

export const FONT_FILES = { Archivo_400Regular, Archivo_600SemiBold, Archivo_800ExtraBold_Italic };
