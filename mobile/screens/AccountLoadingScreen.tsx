import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { QueryState, Screen } from "@/components/ui";
import { useTheme } from "@/hooks/useTheme";
import { meEndpoints } from "@/slices/meEndpoints";

/** Shows between having a token and knowing whose it is. */
export function AccountLoadingScreen(): ReactNode {
  const { colors } = useTheme();
  const query = meEndpoints.useMeQuery(undefined);
  const spinner = (
    <ActivityIndicator
      size="large"
      color={colors.accent}
      aria-label="Loading"
      style={{ flex: 1 }}
    />
  );
  return (
    <Screen>
      <QueryState query={query} skeleton={spinner}>
        {() => spinner}
      </QueryState>
    </Screen>
  );
}
