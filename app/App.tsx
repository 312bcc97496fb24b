import proseFont from "@expo-google-fonts/source-serif-4/400Regular/SourceSerif4_400Regular.ttf";
import headlineFont from "@expo-google-fonts/source-serif-4/700Bold/SourceSerif4_700Bold.ttf";
import iconFont from "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf";
import { DarkTheme, DefaultTheme } from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactElement, useEffect } from "react";
import { useColorScheme } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ICON_FONT } from "@/constants/icons";
import { HEADLINE_FONT, PROSE_FONT } from "@/constants/theme";
import { queryClient } from "@/src/hooks/queryClient";
import { useColors } from "@/src/hooks/useColors";
import { city } from "@/src/services/app/environment";
import { startForeground } from "@/src/services/app/lifecycle";

import { linking } from "./linking";
import { Navigation } from "./navigators";

const App = (): ReactElement => {
  const { page, card, ink, line, news } = useColors();
  const [fontsLoaded, fontError] = useFonts({
    [HEADLINE_FONT]: headlineFont,
    [PROSE_FONT]: proseFont,
    [ICON_FONT]: iconFont,
  });
  useEffect(() => startForeground(), []);
  useEffect(() => void setBackgroundColorAsync(page), [page]);
  const theme = useColorScheme() === "dark" ? DarkTheme : DefaultTheme;
  const colors = {
    ...theme.colors,
    background: page,
    card,
    text: ink,
    border: line,
    primary: news,
  };
  return (
    <QueryClientProvider client={queryClient}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        {(fontsLoaded || fontError) && (
          <Navigation
            linking={linking}
            theme={{ ...theme, colors }}
            documentTitle={{ formatter: () => city.name }}
          />
        )}
      </SafeAreaProvider>
    </QueryClientProvider>
  );
};

export default App;
