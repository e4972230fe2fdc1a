import { DarkTheme, DefaultTheme, ThemeProvider } from "@react-navigation/native";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useMemo, useState, type ReactNode } from "react";
import { Provider } from "react-redux";
import { AppFrame } from "@/components/shell/AppFrame";
import { AppNavigator } from "@/components/shell/AppNavigator";
import { Watchers } from "@/components/shell/Watchers";
import { fontFiles } from "@/constants/fontFiles";
import { useTheme } from "@/hooks/useTheme";
import { restoreStore, store } from "@/store";

export { CrashScreen as ErrorBoundary } from "@/screens/CrashScreen";

void SplashScreen.preventAutoHideAsync();
const restoring = restoreStore();

export default function RootLayout(): ReactNode {
  const { dark, colors } = useTheme();
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const [restored, setRestored] = useState(false);
  const ready = restored && (fontsLoaded || fontError !== null);

  useEffect(() => void restoring.finally(() => setRestored(true)), []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  const navigationTheme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [dark, colors]);

  if (!ready) return null;
  return (
    <Provider store={store}>
      <ThemeProvider value={navigationTheme}>
        <StatusBar style="auto" />
        <AppFrame>
          <AppNavigator watchers={<Watchers />} />
        </AppFrame>
      </ThemeProvider>
    </Provider>
  );
}
