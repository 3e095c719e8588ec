import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

/** Goes back, or to the first screen when a link opened this one with nothing beneath it. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.canGoBack()) return navigation.goBack();
    const routeNames: string[] = navigation.getState()?.routeNames ?? [];
    navigation.reset({ routes: [{ name: routeNames.includes("Welcome") ? "Welcome" : "Tabs" }] });
  }, [navigation]);
}
