import { APP_NAME } from "@paddlerack/core/brand";
import { Image } from "expo-image";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SignInButtons } from "@/components/signIn/SignInButtons";
import { Card, Gradient, Notice, Text } from "@/components/ui";
import { floatingShadow, radius, space } from "@/constants/theme";
import { resumeSignIn } from "@/hooks/useSignIn";
import { useAppSelector } from "@/store/hooks";

const LOGO_SIZE = 96;

export function SignInScreen(): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const cameFromLink = useAppSelector((state) => state.wantedLink.path !== null);
  useEffect(resumeSignIn, []);

  return (
    <Gradient kind="header" style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
      <StatusBar style="light" />
      <ScrollView contentContainerStyle={styles.content}>
        <Card style={styles.card}>
          <Gradient style={styles.disc}>
            <Image source={require("@/assets/splash.png")} alt="" style={styles.logo} />
          </Gradient>
          <View style={styles.words}>
            <Text variant="display" role="heading" center>
              {APP_NAME}
            </Text>
            <Text tone="secondary" center>
              Pickleball with your people. See who&apos;s in, who&apos;s next and where to play.
            </Text>
          </View>
          {cameFromLink && <Notice icon="link" message="Your link opens as soon as you're in." />}
          <SignInButtons />
        </Card>
      </ScrollView>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, justifyContent: "center", padding: space.gutter },
  card: { gap: 20, padding: space.lg, borderRadius: radius.hero, ...floatingShadow },
  disc: { alignSelf: "center", borderRadius: radius.pill, overflow: "hidden" },
  logo: { width: LOGO_SIZE, height: LOGO_SIZE },
  words: { gap: space.sm },
});
