import { ArefRuqaa_700Bold } from "@expo-google-fonts/aref-ruqaa/700Bold"
import { IBMPlexSansArabic_400Regular } from "@expo-google-fonts/ibm-plex-sans-arabic/400Regular"
import { IBMPlexSansArabic_500Medium } from "@expo-google-fonts/ibm-plex-sans-arabic/500Medium"
import { IBMPlexSansArabic_700Bold } from "@expo-google-fonts/ibm-plex-sans-arabic/700Bold"
import { NotoNaskhArabic_400Regular } from "@expo-google-fonts/noto-naskh-arabic/400Regular"
import lucide from "lucide-static/font/lucide.ttf"

/** Loaded before the first screen. Each key is the `fontFamily` of its file. */
export const INTERFACE_FONTS = {
  ArefRuqaa_700Bold,
  IBMPlexSansArabic_400Regular,
  IBMPlexSansArabic_500Medium,
  IBMPlexSansArabic_700Bold,
  NotoNaskhArabic_400Regular,
  lucide,
}
